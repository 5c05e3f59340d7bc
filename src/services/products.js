import Refusal from '#rules/Refusal';
import newId from '#services/newId';
import { readByBarcode, readProduct } from '#services/productLookup';
import { addRecords, editRecords } from '#services/records/write';
import { movementRecord } from '#services/stock';

const DEFAULTS = {
  costPrice: null,
  unit: 'pcs',
  countsStock: true,
  lowStockThreshold: null,
  barcode: null,
  photoRemoteUrl: null,
  deleted: false,
};

export function productRecord({ id = newId(), ...values }, now) {
  return { kind: 'product', id, fields: { ...DEFAULTS, ...values, createdAt: now }, dates: {} };
}

/** Adds a product with its opening stock, and returns it. */
export function addProduct(db, { id = newId(), stock = 0, ...values }) {
  return db.write(async (sql) => {
    const saved = await readProduct(sql, id);
    if (saved) return saved;

    await checkBarcodeIsFree(sql, id, values.barcode);
    const records = [productRecord({ id, ...values }, db.now())];
    if (stock !== 0) {
      records.push(movementRecord({ productId: id, reason: 'opening', delta: stock }, db.now()));
    }
    await addRecords(sql, records);
    return readProduct(sql, id);
  });
}

export function editProduct(db, id, values) {
  return db.write(async (sql) => {
    await checkBarcodeIsFree(sql, id, values.barcode);
    await editRecords(sql, [{ id, values }], db.now());
    return readProduct(sql, id);
  });
}

export function deleteProduct(db, id) {
  return editProduct(db, id, { deleted: true });
}

async function checkBarcodeIsFree(sql, productId, barcode) {
  if (!barcode) return;
  const holder = (await readByBarcode(sql, barcode)).find((product) => product.id !== productId);
  if (holder) throw new Refusal('refusals.barcodeTaken', { field: 'barcode', name: holder.name });
}
