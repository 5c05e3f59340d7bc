import { closeSync, openSync, readSync, statSync } from 'node:fs';
import { basename } from 'node:path';

/** A file on this computer, in the shape that the phone's file picker gives. */
export default function diskFile(path) {
  async function read(offset, length) {
    const bytes = new Uint8Array(length);
    const descriptor = openSync(path);
    try {
      return bytes.subarray(0, readSync(descriptor, bytes, 0, length, offset));
    } finally {
      closeSync(descriptor);
    }
  }
  return { name: basename(path), size: statSync(path).size, read };
}
