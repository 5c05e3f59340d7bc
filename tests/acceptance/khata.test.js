import { fill, isOffered, openApp, pickDay, readRow, tap, type } from '../support/app';
import { aCustomer, aProduct, daysAgo, openTestShop, rupees } from '../support/shop';

test('check 5: a split of 400 on 1,000 leaves the customer Due for 600', async () => {
  const db = await openTestShop();
  await aProduct(db, { salePrice: rupees(1000) });
  await aCustomer(db);
  await openApp(db);

  await tap('Soap', 'Checkout', 'Split', 'Akram');
  await type('Cash received', '400');
  await tap('Confirm bill', 'New bill', 'Khata');

  expect(await readRow('Akram')).toBe('Akram Unpaid since today Rs 600 Due');
});

test('check 6: a credit of 31 days ago is Late until it is paid', async () => {
  await openApp(await openTestShop());
  await tap('Khata', 'Add customer');
  await fill({ Name: 'Akram', 'Opening balance (optional)': '500' });
  await pickDay('Since', daysAgo(31));
  await tap('Save', 'Back', 'Late 1');
  expect(await readRow('Akram')).toBe('Akram Unpaid for 31 days Rs 500 Late');

  await tap('Akram', 'Receive payment');
  await type('Amount', '500');
  await tap('Save', 'Back');

  expect(isOffered('Akram')).toBe(false);
  await tap('Clear 1');
  expect(await readRow('Akram')).toContain('Rs 0 Clear');
});
