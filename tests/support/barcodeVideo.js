// 8964000000017 in Code 128: the widths of its bars and spaces, in turn.
const WIDTHS = '2112322121411114222122222122222122222221221141313121311341112331112';
const [WIDTH, HEIGHT, MODULE] = [640, 480, 4];
const [BLACK, WHITE, NO_COLOUR] = [16, 235, 128];

/** A one-frame video of that barcode, in the Y4M format that Chromium's fake camera plays. */
export default function barcodeVideo() {
  const bars = [...WIDTHS].map((width, position) =>
    Buffer.alloc(width * MODULE, position % 2 === 0 ? BLACK : WHITE),
  );
  const row = Buffer.alloc(WIDTH, WHITE);
  Buffer.concat(bars).copy(row, 70);

  return Buffer.concat([
    Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`),
    Buffer.alloc(WIDTH * HEIGHT, row),
    Buffer.alloc((WIDTH * HEIGHT) / 2, NO_COLOUR),
  ]);
}
