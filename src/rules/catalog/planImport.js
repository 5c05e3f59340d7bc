import { barcodeKey } from '#rules/barcode';
import { hasRequiredColumns } from '#rules/catalog/columns';
import matchRows from '#rules/catalog/matchRows';
import readRow, { usesDecimalCommas } from '#rules/catalog/readRow';
import { fitsUnit, plainQuantity } from '#rules/numbers';
import Refusal, { attempt } from '#rules/Refusal';
import { foldText } from '#rules/text';

const SHOWN_LENGTH = 40;

function identityOf({ barcode, name, unit }) {
  return barcode ? `code ${barcodeKey(barcode)}` : `${unit ?? 'pcs'} ${foldText(name)}`;
}

function repeatProblem(listed, first) {
  const { line } = first;
  if (listed.barcode) return new Refusal('catalog.repeatedBarcode', { line });
  const isSame = ['salePrice', 'costPrice', 'stock'].every(
    (name) => listed[name] === first.listed[name],
  );
  return isSame ? undefined : new Refusal('catalog.repeatedName', { line });
}

function fractionProblem(listed, existing) {
  const unit = listed.unit ?? existing?.unit ?? 'pcs';
  const stock = listed.stock ?? (existing?.countsStock ? existing.stock : 0);
  const isUnchanged = stock === existing?.stock && unit === existing.unit;
  if (isUnchanged || fitsUnit(stock, unit)) return undefined;
  return new Refusal('refusals.wholeOnly', { field: 'stock', text: plainQuantity(stock) });
}

/**
 * What each row of a table means for a shop with these products. A row has its `line`, and either
 * a `problem`, or `isRepeat`, or the `listed` product and the `existing` one that it matches.
 */
export default function planImport(table, columns, products) {
  if (!hasRequiredColumns(columns)) throw new Refusal('catalog.columnsNeeded');

  const layout = {
    columns,
    width: table.headings.length,
    hasDecimalCommas: usesDecimalCommas(table, columns),
  };
  const firstRows = new Map();
  const rows = table.rows.map((row) => {
    const { line, cells } = row;
    const { value: listed, refusal } = attempt(() => readRow(row, layout));
    if (refusal) return { line, name: cells[columns.name]?.trim(), problem: refusal };

    const { name } = listed;
    const first = firstRows.get(identityOf(listed));
    if (first) return { line, name, isRepeat: true, problem: repeatProblem(listed, first) };
    firstRows.set(identityOf(listed), { line, listed });
    return { line, name, listed };
  });

  const matches = matchRows(
    [...firstRows.values()].map((row) => row.listed),
    products,
  );
  return rows.map(({ listed, ...row }) => {
    if (!listed) return row;
    const existing = matches.get(listed);
    const problem = fractionProblem(listed, existing);
    return problem ? { ...row, problem } : { ...row, listed, existing };
  });
}

/** `existing` is what to do with a product that the shop already has: 'skip' or 'update'. */
export function willImport(row, existing) {
  return Boolean(row.listed) && (!row.existing || existing === 'update');
}

/** A new product's values. One listed with no stock does not count stock. */
export function newProductValues({ unit, stock, ...values }) {
  return { ...values, unit: unit ?? 'pcs', stock: stock ?? 0, countsStock: stock !== null };
}

export function explainProblem({ t, explain }, problem) {
  if (!problem.field) return explain(problem);
  return t('catalog.badCell', {
    field: t(`catalogFields.${problem.field}`),
    text: problem.values.text.slice(0, SHOWN_LENGTH),
    cause: explain(problem),
  });
}
