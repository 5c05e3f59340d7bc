import { screen } from '@testing-library/react-native';

import {
  fill,
  killAndReopen,
  labelled,
  openApp,
  read,
  readRow,
  tap,
  text,
  type,
} from '../support/app';
import { cartLines } from '../support/counter';
import { aProduct, countRows, DAY_MS, openTestShop, rupees, sell } from '../support/shop';

let db;
beforeEach(async () => {
  db = await openTestShop();
  await aProduct(db, { name: 'Sugar', unit: 'kg', salePrice: rupees(170) });
});

describe('Sell by amount', () => {
  beforeEach(async () => {
    await openApp(db);
    await tap('Sugar', 'Edit Sugar');
  });

  test('Rs 50 of sugar at 170 is 0.295 kg, with 0.15 off', async () => {
    await type('Or by amount', '50');
    await tap('Done');

    expect(cartLines()).toEqual(['Sugar Rs 0.15 off 0.295 Rs 50']);
  });

  test('250 g is one tap', async () => {
    await tap('250 g');
    expect(cartLines()).toEqual(['Sugar Rs 170 / kg 0.25 Rs 42.50']);
  });

  test('250 g does not pass over a mistyped price', async () => {
    await type('Price on this bill', '12,5');
    await tap('250 g');

    expect(await text(/The comma is unclear/)).toBeOnTheScreen();
  });

  test('the odd paisa are no longer taken off once the quantity changes', async () => {
    await type('Or by amount', '50');
    await tap('Done', 'One more Sugar');

    expect(cartLines()).toEqual(['Sugar Rs 170 / kg 1.295 Rs 220.15']);
  });
});

describe('Open item', () => {
  beforeEach(async () => {
    await openApp(db);
    await tap('Open item');
  });

  test('needs only a price', async () => {
    await type('Price', '10');
    await tap('Add to bill');

    expect(cartLines()).toEqual(['Item Rs 10 / piece 1 Rs 10']);
  });

  test('is sold without moving stock or claiming a profit', async () => {
    await fill({ Price: '10', 'Name (optional)': 'Matches' });
    await tap('Add to bill', 'Checkout', 'Confirm bill', 'New bill', 'Reports');

    expect(await countRows(db, 'billMovements')).toBe(0);
    expect(await labelled('Sales: Rs 10')).toBeOnTheScreen();
    expect(await labelled('Gross profit: Rs 0')).toBeOnTheScreen();
    expect(await text('Profit partial')).toBeOnTheScreen();
  });
});

describe('Haggling', () => {
  beforeEach(async () => {
    await openApp(db);
    await tap('Sugar');
  });

  test("a line's price changes for this bill only", async () => {
    await tap('Edit Sugar');
    await type('Price on this bill', '165');
    await tap('Done');

    expect(cartLines()).toEqual(['Sugar Rs 165 / kg 1 Rs 165']);
    expect(await readRow('Sugar')).toContain('Rs 170');
  });

  test.each(['Edit Sugar', 'Discount'])(
    '10 percent under "%s" takes 17 off 170',
    async (button) => {
      await tap(button, '%');
      await type('Discount', '10');
      await tap('Done');

      expect(await readRow('Checkout')).toBe('Checkout Rs 153');
    },
  );

  test.each([
    ['Rs 42', 'Rs 0.50'],
    ['Rs 40', 'Rs 2.50'],
  ])('one tap rounds 42.50 down to %s, as a discount of %s', async (total, discount) => {
    await tap('Edit Sugar', '250 g', 'Discount', `Round to ${total}`);

    expect(await readRow('Checkout')).toBe(`Checkout ${total}`);
    expect(await text(`Discount ${discount}`)).toBeOnTheScreen();
  });
});

describe('Best sellers first', () => {
  let tea, yoghurt;
  const listed = async () => (await screen.findAllByText(/^(Sugar|Tea|Yoghurt)$/)).map(read);

  beforeEach(async () => {
    tea = await aProduct(db, { name: 'Tea' });
    yoghurt = await aProduct(db, { name: 'Yoghurt' });
    db.clockError = -DAY_MS;
    for (const product of [yoghurt, yoghurt, tea]) await sell(db, [[product, 1]]);
    db.clockError = 0;
  });

  test('with nothing typed, what sells most often is on top', async () => {
    await openApp(db);
    expect(await listed()).toEqual(['Yoghurt', 'Tea', 'Sugar']);
  });

  test("the order holds still through today's sales", async () => {
    const device = await openApp(db);

    for (let sale = 0; sale < 5; sale += 1) await sell(db, [[tea, 1]]);
    await killAndReopen(device);

    expect(await listed()).toEqual(['Yoghurt', 'Tea', 'Sugar']);
  });
});
