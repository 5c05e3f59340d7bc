import { fill, labelled, openApp, readRow, tap, text, type } from '../support/app';
import { cartLines, slip } from '../support/counter';
import { aProduct, openEmptyDatabase, openTestShop, rupees, units } from '../support/shop';

test('check 1: a fresh install with no network makes its first bill', async () => {
  await openApp(await openEmptyDatabase());
  await tap('English');
  await type('Shop name', 'Madina Store');
  await tap('Open my shop', 'Add product');
  await fill({ Name: 'Soap', 'Sale price': '100', Stock: '10' });
  await tap('Save', 'Soap', 'One more Soap', 'Checkout');
  await type('Cash received', '500');
  await tap('Confirm bill');

  expect(await slip()).toContain('Change 300');
  await tap('New bill');
  expect(await readRow('Soap')).toContain('8 left');
  await tap('Reports');
  expect(await labelled('Sales: Rs 200')).toBeOnTheScreen();
  expect(await text('1 bill')).toBeOnTheScreen();
});

test('check 7: a held bill comes back whole after another sale', async () => {
  const db = await openTestShop();
  for (const name of ['Soap', 'Tea', 'Salt']) await aProduct(db, { name });
  await openApp(db);
  await tap('Soap', 'Tea', 'Salt');
  const parked = cartLines();

  await tap('Hold', 'Hold bill');
  await tap('Tea', 'Checkout', 'Confirm bill', 'New bill');
  await tap('Held bills: 1', 'Soap, Tea, Salt');

  expect(cartLines()).toHaveLength(3);
  expect(cartLines()).toEqual(parked);
  expect(await labelled('Held bills: 0')).toBeOnTheScreen();
});

test('check 8: a bill discount over the subtotal is rejected with a message', async () => {
  const db = await openTestShop();
  await aProduct(db, { salePrice: rupees(100) });
  await openApp(db);

  await tap('Soap', 'Discount');
  await type('Discount', '101');
  await tap('Done');

  expect(await text('The discount cannot be more than the subtotal.')).toBeOnTheScreen();
  await tap('Close');
  expect(await readRow('Checkout')).toBe('Checkout Rs 100');
});

test('check 9: selling down to the threshold puts a product under Low', async () => {
  const db = await openTestShop();
  await aProduct(db, { stock: units(6), lowStockThreshold: units(5) });
  await openApp(db);
  await tap('Products');
  expect(await labelled('Low 0')).toBeOnTheScreen();

  await tap('POS', 'Soap', 'Checkout', 'Confirm bill', 'New bill');
  await tap('Products', 'Low 1');

  expect(await readRow('Soap')).toContain('Low · 5');
});
