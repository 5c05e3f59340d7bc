import { TextInput } from 'react-native';

import { labelled, openApp, tap, text } from '../support/app';
import { cartLines, scanWithGun, showToCamera, stopClock } from '../support/counter';
import { aProduct, openTestShop } from '../support/shop';

const BARCODE = '8964000000017';

beforeEach(async () => {
  const db = await openTestShop();
  await aProduct(db, { barcode: BARCODE });
  await openApp(db);
});

test('check 2: scanning a product twice with the camera makes one line of two', async () => {
  const wait = stopClock();
  await tap('Scan a barcode');

  await showToCamera(BARCODE);
  wait(1000);
  await showToCamera(BARCODE);
  await tap('Done');

  expect(cartLines()).toEqual(['Soap Rs 100 / piece 2 Rs 200']);
});

test('check 3: a barcode and Enter add the item and clear the field', async () => {
  TextInput.prototype.clear.mockClear();

  await scanWithGun(BARCODE);

  expect(cartLines()).toEqual(['Soap Rs 100 / piece 1 Rs 100']);
  expect(TextInput.prototype.clear).toHaveBeenCalledTimes(1);
});

test('check 4: an unknown code from the gun opens the form with it filled in', async () => {
  await scanWithGun('5000112637922');

  expect(await text('Create product')).toBeOnTheScreen();
  expect(await labelled('Barcode (optional)')).toHaveDisplayValue('5000112637922');
});

test('check 4: an unknown code from the camera opens the form with it filled in', async () => {
  await tap('Scan a barcode');
  await showToCamera('5000112637922');

  expect(await text('Create product')).toBeOnTheScreen();
  expect(await labelled('Barcode (optional)')).toHaveDisplayValue('5000112637922');
});
