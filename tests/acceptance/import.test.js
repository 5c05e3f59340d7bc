import { pickedFile } from '../../dev/standIns/memoryFiles';
import { labelled, openApp, tap, text } from '../support/app';
import { openTestShop } from '../support/shop';

const CSV = `name,price,cost,unit,stock,barcode
Sugar,170,155,kg,40,
Tea,450,,pack,12,8964000000017
,90,,pcs,5,
Soap,100,80,pcs,10,`;

test('check 10: three valid rows are imported and the nameless one is reported', async () => {
  const device = await openApp(await openTestShop());
  device.files.pick.mockResolvedValue(pickedFile(CSV));

  await tap('Products', 'Import catalog', 'Choose a file');
  expect(await text('Line 4')).toBeOnTheScreen();
  expect(await text('The name is missing.')).toBeOnTheScreen();
  await tap('Import 3 products');

  expect(await labelled('Added: 3')).toBeOnTheScreen();
  expect(await text('1 row was skipped because of a problem.')).toBeOnTheScreen();
  await tap('Done');
  expect(await labelled('All 3')).toBeOnTheScreen();
});
