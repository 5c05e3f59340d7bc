import { foldText } from '#rules/text';

// The usual headings of each field, likeliest first. One that ends in a space may be followed by
// more words, as other tills add the shop's name. Cost comes before price so that it takes
// "Cost price" first.
const HEADINGS = {
  name: ['name', 'item name', 'product name', 'item', 'product', 'title', 'description', 'نام'],
  cost: [
    'cost',
    'cost price',
    'purchase price',
    'unit cost',
    'default unit cost',
    'cost ',
    'قیمت خرید',
  ],
  price: [
    'price',
    'sale price',
    'selling price',
    'retail price',
    'unit price',
    'mrp',
    'rate',
    'price ',
    'sale price ',
    'قیمت',
    'قیمت فروخت',
    'ریٹ',
  ],
  unit: ['unit', 'units', 'uom', 'unit of measure', 'اکائی', 'یونٹ'],
  stock: [
    'stock',
    'quantity',
    'qty',
    'opening stock',
    'in stock ',
    'current quantity ',
    'quantity ',
    'stock qty',
    'اسٹاک',
    'تعداد',
  ],
  barcode: ['barcode', 'bar code', 'ean', 'upc', 'gtin', 'barcode ', 'بارکوڈ', 'بار کوڈ'],
  lowStock: ['low stock ', 'reorder level'],
  variation: ['variation', 'variation name', 'variant', 'pack size', 'size', 'option value'],
};

export const CATALOG_FIELDS = [
  'name',
  'variation',
  'price',
  'cost',
  'unit',
  'stock',
  'barcode',
  'lowStock',
];

function lettersOf(heading) {
  return foldText(heading)
    .replace(/[^\p{L}]+/gu, ' ')
    .trim();
}

const SPELLINGS = Object.entries(HEADINGS).map(([field, spellings]) => [
  field,
  spellings.map((spelling) => ({ letters: lettersOf(spelling), isOpen: spelling.endsWith(' ') })),
]);

/** The position of the column that seems to feed each field, or null. */
export function guessColumns(headings) {
  const unclaimed = headings.map(lettersOf);
  const positionOf = ({ letters, isOpen }) =>
    unclaimed.findIndex(
      (heading) => heading === letters || (isOpen && heading.startsWith(`${letters} `)),
    );

  const columns = {};
  for (const [field, spellings] of SPELLINGS) {
    columns[field] = spellings.map(positionOf).find((position) => position >= 0) ?? null;
    if (columns[field] !== null) unclaimed[columns[field]] = '';
  }
  return columns;
}

export function hasRequiredColumns(columns) {
  return columns.name !== null && columns.price !== null;
}
