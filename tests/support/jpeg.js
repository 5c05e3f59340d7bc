/** The smallest file that says it is a JPEG of this size. */
export default function jpegOf(width, height) {
  const twoBytes = (number) => [Math.floor(number / 256), number % 256];
  const start = [
    0xff, 0xd8, 0xff, 0xe0, 0, 16, 0x4a, 0x46, 0x49, 0x46, 0, 1, 1, 0, 0, 1, 0, 1, 0, 0,
  ];
  const frame = [0xff, 0xc0, 0, 11, 8, ...twoBytes(height), ...twoBytes(width), 1, 1, 0x11, 0];
  return Uint8Array.from([...start, ...frame, 0xff, 0xd9]);
}
