import { writeFileSync } from 'node:fs';

import launchChromium from '../../dev/launchChromium';
import servePreview from '../../dev/servePreview';
import barcodeVideo from '../support/barcodeVideo';
import scratchPath from '../support/scratchPath';

const BARCODE = '8964000000017';
const COLD_BUILD_MS = 15 * 60_000;

let preview, browser, page, requests;

const labelled = (label) => page.getByLabel(label, { exact: true }).filter({ visible: true });
const readOf = async (locator) =>
  (await locator.innerText()).replace(/[\s\uE000-\uF8FF]+/g, ' ').trim();
const readCart = () => readOf(page.getByTestId('cart-line'));

async function tap(...labels) {
  for (const label of labels) await labelled(label).click();
}

beforeAll(async () => {
  const video = scratchPath('barcode.y4m');
  writeFileSync(video, barcodeVideo());
  browser = await launchChromium([
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${video}`,
  ]);
  preview = await servePreview();
}, COLD_BUILD_MS);

afterAll(() => Promise.all([browser?.close(), preview?.close()]));

beforeEach(async () => {
  page = await browser.newPage({ viewport: { width: 360, height: 640 }, permissions: ['camera'] });
  requests = [];
  page.context().on('request', (request) => requests.push(request.url()));
  await page.goto(preview.url);

  await tap('English');
  await labelled('Shop name').fill('Madina Store');
  await tap('Open my shop', 'Add product');
  await labelled('Name').fill('Soap');
  await labelled('Sale price').fill('100');
  await labelled('Stock').fill('10');
  await labelled('Barcode (optional)').fill(BARCODE);
  await tap('Save');
  await labelled('Soap').waitFor();
});

afterEach(() => page.close());

test('a first bill is made with the network off', async () => {
  await page.context().setOffline(true);

  await tap('Soap', 'One more Soap', 'Checkout', 'Rs 500', 'Confirm bill');

  expect(await readOf(page.getByTestId('slip'))).toContain('Paid 500 Change 300');
});

test('a sale is still there after a reload', async () => {
  await tap('Soap', 'Checkout', 'Confirm bill', 'New bill');

  await page.reload();

  expect(await readOf(labelled('Soap'))).toContain('9 left');
});

test('a gun needs no tap first, and leaves the field empty', async () => {
  await page.locator('input:focus').waitFor();
  await page.keyboard.type(`${BARCODE}\n${BARCODE}\n`);
  await labelled('One less Soap').waitFor();

  expect(await readCart()).toBe('Soap Rs 100 / piece 2 Rs 200');
  expect(await labelled('Search or scan').inputValue()).toBe('');
});

test('Urdu mirrors the layout at once', async () => {
  await tap('Settings', 'Language', 'اردو');

  expect((await labelled('فروخت').boundingBox()).x).toBeGreaterThan(180);
});

test('the camera reads a real barcode with no request to any other host', async () => {
  await tap('Scan a barcode');
  await labelled('Total: Rs 100').waitFor();
  await tap('Done');

  expect(await readCart()).toMatch(/^Soap /);
  expect(requests.filter((url) => url.startsWith('http') && !url.startsWith(preview.url))).toEqual(
    [],
  );
});
