import {
  doubleTap,
  fill,
  isOffered,
  labelled,
  openApp,
  pickDay,
  readRow,
  search,
  tap,
  text,
  type,
} from '../support/app';
import { slip } from '../support/counter';
import {
  aCustomer,
  aDebtor,
  balanceOf,
  daysAgo,
  openTestShop,
  rupees,
  sellFor,
} from '../support/shop';
import lastWhatsApp from '../support/whatsApp';

let db, device, akram;
beforeEach(async () => {
  db = await openTestShop();
  akram = await aDebtor(db, 2000, { days: 9, phone: '+923001234567' });
  await sellFor(db, 400, { customer: akram });
  await aCustomer(db, { name: 'Zainab' });
  device = await openApp(db);
  await tap('Khata');
});

describe('the list', () => {
  test('shows the total receivable', async () => {
    expect(await labelled('Total receivable: Rs 2,400')).toBeOnTheScreen();
  });

  test('is searched by phone', async () => {
    await search('Name or phone', '0300 123');
    expect(['Akram', 'Zainab'].filter(isOffered)).toEqual(['Akram']);
  });

  test('is filled from the notebook with "save and add another"', async () => {
    await tap('Add customer');
    await fill({ Name: 'Bashir', 'Opening balance (optional)': '700' });
    await tap('Save and add another');
    await fill({ Name: 'Faisal', 'Opening balance (optional)': '300' });
    await tap('Advance', 'Save', 'Back');

    expect(await readRow('Bashir')).toContain('Rs 700 Due');
    expect(await readRow('Faisal')).toContain('Rs 300 Advance');
  });

  test('takes no impossible phone number', async () => {
    await tap('Add customer');
    await fill({ Name: 'Bashir', 'Phone (optional)': '0300-12' });
    await tap('Save');

    expect(await text(/not a possible phone number/)).toBeOnTheScreen();
  });

  test('loses a deleted customer', async () => {
    await tap('Zainab', 'More', 'Delete customer', 'Delete');
    expect(['Akram', 'Zainab'].filter(isOffered)).toEqual(['Akram']);
  });
});

describe("a customer's page", () => {
  beforeEach(() => tap('Akram'));

  async function write(button, amount) {
    await tap(button);
    await type('Amount', amount);
    await tap('Save');
  }

  test('shows a running balance', async () => {
    expect(await readRow('Opening balance')).toContain('+ Rs 2,000 Balance 2,000');
    expect(await readRow('Bill A-0001')).toContain('+ Rs 400 Balance 2,400');
  });

  test("opens a bill's receipt", async () => {
    await tap('Bill A-0001');
    expect(await slip()).toContain('TOTAL Rs 400');
  });

  test('gives udhaar without a bill', async () => {
    await write('Give udhaar', '150');
    expect(await labelled('Balance: Rs 2,550')).toBeOnTheScreen();
  });

  test('records a payment once on a double tap', async () => {
    await tap('Receive payment');
    await type('Amount', '400');

    await doubleTap('Save');

    expect(await balanceOf(db, akram)).toBe(rupees(2000));
  });

  test.each([
    ['0', /must be more than 0/],
    ['-5', /must be more than 0/],
    ['100,000,000', /Too large/],
  ])('refuses a payment of %s', async (amount, message) => {
    await write('Receive payment', amount);
    expect(await text(message)).toBeOnTheScreen();
  });

  test('refuses a payment dated tomorrow', async () => {
    await tap('Receive payment', 'Full amount');
    await pickDay('Date', daysAgo(-1));
    await tap('Save');

    expect(await text('The date cannot be in the future.')).toBeOnTheScreen();
  });

  test('records no advance unless it is confirmed', async () => {
    await write('Receive payment', '3000');
    await tap('Cancel');

    expect(await balanceOf(db, akram)).toBe(rupees(2400));
  });

  test('keeps a confirmed advance until it is paid back', async () => {
    await write('Receive payment', '3000');
    await tap('Keep as advance');
    expect(await labelled('Balance: Advance Rs 600')).toBeOnTheScreen();

    await tap('Pay back', 'Full amount', 'Save');

    expect(await labelled('Balance: Rs 0')).toBeOnTheScreen();
  });

  test('reverses a wrong entry, and shows both', async () => {
    await write('Receive payment', '1000');

    await tap('Payment', 'Reverse this entry');

    expect(await readRow('Payment')).toContain('− Rs 1,000');
    expect(await readRow(/^Reversed: Payment/)).toContain('+ Rs 1,000 Balance 2,400');
  });

  test('can be edited', async () => {
    await tap('More', 'Edit customer');
    await type('Name', 'Akram Bhai');
    await tap('Save');

    expect(await text('Akram Bhai')).toBeOnTheScreen();
  });

  test('cannot be deleted while he owes', async () => {
    await tap('More');

    expect(await text(/only when the balance is 0/)).toBeOnTheScreen();
    expect(isOffered('Delete customer')).toBe(false);
  });

  test('sends a reminder in one tap, naming the shop and the balance', async () => {
    await tap('Send reminder');

    expect(lastWhatsApp(device)).toEqual({
      phone: '923001234567',
      text: expect.stringContaining('Madina Store is Rs 2,400'),
    });
  });

  test('sends a statement for the days that were picked', async () => {
    await tap('Statement', 'Pick');
    await pickDay('From', daysAgo(3));
    await tap('Done', 'Share to WhatsApp');

    expect(lastWhatsApp(device).text).toMatch(
      /Opening balance: +Rs 2,000\n.*Bill A-0001: +\+ Rs 400\n.*\nClosing balance: +Rs 2,400$/,
    );
  });

  test('shares a statement as a PDF', async () => {
    await tap('Statement', 'PDF');
    expect(device.shared).toMatchObject([{ text: expect.stringContaining('Statement for Akram') }]);
  });
});
