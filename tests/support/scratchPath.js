import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const root = mkdtempSync(join(tmpdir(), 'tarazu-test-'));
afterAll(() => rmSync(root, { recursive: true }));

/** A path for a new file, in a folder that goes when the test file ends. */
export default function scratchPath(name) {
  return join(mkdtempSync(join(root, 'file-')), name);
}
