import { MAX_NAME_LENGTH } from '#constants/limits';
import { parseBarcode } from '#rules/barcode';
import { withoutGuard } from '#rules/catalog/spreadsheet';
import { parseAmount, parseQuantity } from '#rules/numbers';
import Refusal, { attempt } from '#rules/Refusal';
import { foldText, tidyText } from '#rules/text';

const UNIT_SPELLINGS = {
  pcs: 'pcs pc piece pieces each ea unit units no nos عدد',
  kg: 'kg kgs kilo kilos kilogram kilograms کلو',
  g: 'g gm gms gram grams گرام',
  l: 'l lt ltr ltrs litre litres liter liters لیٹر',
  ml: 'ml millilitre millilitres milliliter milliliters',
  pack: 'pack packs packet packets pkt pk box پیکٹ',
  dozen: 'dozen dozens doz dz درجن',
};
const UNITS_BY_SPELLING = new Map(
  Object.entries(UNIT_SPELLINGS).flatMap(([unit, spellings]) =>
    foldText(spellings)
      .split(' ')
      .map((spelling) => [spelling, unit]),
  ),
);

const CURRENCY_MARKS = /^(rs\.?|pkr|aed|sar|[₨₹£$])\s*|\s*(rs\.?|pkr|روپے|\/[-=])$/gi;
const SCIENTIFIC = /^\d([.,]\d+)?e\+\d+$|^\d[.,]\d+e\d+$/i;
// What a wrong encoding leaves: the replacement character, or question marks for whole words.
const UNREADABLE = /\uFFFD|\?{3}/;

const TOTAL = /^((grand |sub ?)?totals?|کل|میزان):?$/i;
const DECIMAL_COMMA = /\d,\d\d?\D*$/;
const DECIMAL_POINT = /\d\.\d\d?\D*$/;
const THOUSANDS_OR_DECIMALS = /^-?[1-9]\d{0,2}[.,]\d{3}$/;

/** Whether the file writes 12.5 as 12,5, in which case its 1.250 could be either 1.25 or 1250. */
export function usesDecimalCommas({ rows, delimiter }, { price, cost, stock }) {
  const figures = rows.flatMap(({ cells }) => [cells[price], cells[cost], cells[stock]]);
  const anyHas = (pattern) => figures.some((figure) => pattern.test(figure));
  return delimiter !== ',' && anyHas(DECIMAL_COMMA) && !anyHas(DECIMAL_POINT);
}

function readName(text) {
  if (text.length > MAX_NAME_LENGTH)
    throw new Refusal('refusals.tooLong', { most: MAX_NAME_LENGTH });
  return text;
}

function refuseIfUnclear(figure) {
  if (THOUSANDS_OR_DECIMALS.test(figure)) throw new Refusal('catalog.unclearFigure');
}

function notNegative(value) {
  if (value < 0) throw new Refusal('refusals.negative');
  return value;
}

function readMoney(text) {
  const figure = text.replace(CURRENCY_MARKS, '');
  // Money has two decimals, so a point before three digits may well mark thousands.
  if (figure.includes('.')) refuseIfUnclear(figure);
  return notNegative(parseAmount(figure));
}

// Whether decimals are allowed is checked later, once the product's unit is known.
function readQuantity(text) {
  return parseQuantity(text, 'kg');
}

function readUnit(text) {
  const unit = UNITS_BY_SPELLING.get(foldText(text).replace(/\.$/, ''));
  if (!unit) throw new Refusal('catalog.unknownUnit');
  return unit;
}

function readBarcode(text) {
  if (SCIENTIFIC.test(text)) throw new Refusal('catalog.roundedBarcode');
  const isFormattedNumber = /^(\d{1,3}(,\d{3})+|\d+)(\.0+)?$/.test(text);
  return parseBarcode(isFormattedNumber ? text.replace(/,|\.0+$/g, '') : text);
}

/** A row as a product, with null for each blank cell. A faulty row is refused, naming the cell. */
export default function readRow(row, { columns, width, hasDecimalCommas }) {
  if (row.hasStrayQuote) throw new Refusal('catalog.strayQuote', { lastLine: row.lastLine });
  if (row.cells.length > width) throw new Refusal('catalog.extraCells');

  const textOf = (field) =>
    withoutGuard(tidyText(row.cells[columns[field]] ?? '').replace(/\s+/g, ' '));

  function read(field, reader, text = textOf(field)) {
    if (text === '') return null;
    if (UNREADABLE.test(text)) throw new Refusal('catalog.unreadable');
    const { value, refusal } = attempt(() => reader(text));
    if (refusal) throw new Refusal(refusal.reason, { ...refusal.values, field, text });
    return value;
  }

  if (textOf('name') === '') throw new Refusal('catalog.noName');
  if (TOTAL.test(textOf('name')) && !textOf('barcode') && !textOf('unit'))
    throw new Refusal('catalog.totalRow');
  if (textOf('price') === '') throw new Refusal('catalog.noPrice');
  if (hasDecimalCommas) ['price', 'cost', 'stock'].forEach((field) => read(field, refuseIfUnclear));

  return {
    name: read('name', readName, `${textOf('name')} ${textOf('variation')}`.trim()),
    salePrice: read('price', readMoney),
    costPrice: read('cost', readMoney) || null,
    unit: read('unit', readUnit),
    stock: read('stock', readQuantity),
    barcode: read('barcode', readBarcode),
    lowStockThreshold: read('lowStock', (text) => notNegative(readQuantity(text))),
  };
}
