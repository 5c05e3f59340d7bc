import { dayOf } from '#rules/days';
import { checkQuantity } from '#rules/numbers';
import cancellingId from '#rules/records/cancellingId';
import Refusal from '#rules/Refusal';
import newId from '#services/newId';
import { readOne } from '#services/records/read';
import settleBills from '#services/records/settleBills';
import { addRecords } from '#services/records/write';

async function readBill(sql, id) {
  const bill = await readOne(sql, id);
  if (!bill) throw new Refusal('refusals.notFound');
  const [settled] = await settleBills(sql, [bill]);
  return settled;
}

/** A bill with its `takeBacks`, `quantitiesLeft`, `creditLeft` and `isVoid`. */
export function getBill(db, id) {
  return db.read((sql) => readBill(sql, id));
}

export function voidBill(db, billId) {
  return db.write(async (sql) => {
    const bill = await readBill(sql, billId);
    if (bill.isVoid) return;

    const at = db.now();
    const fields = { billId, at, day: dayOf(at) };
    await addRecords(sql, [{ kind: 'void', id: cancellingId(billId), fields }]);
  });
}

/** Takes items back. `quantities` has one for each of the bill's lines, 0 where none comes back. */
export function returnItems(db, { id = newId(), billId, quantities }) {
  return db.write(async (sql) => {
    if (await readOne(sql, id)) return;
    checkReturn(await readBill(sql, billId), quantities);

    const at = db.now();
    const fields = { billId, quantities, at, day: dayOf(at) };
    await addRecords(sql, [{ kind: 'return', id, fields }]);
  });
}

function checkReturn(bill, quantities) {
  if (bill.isVoid) throw new Refusal('refusals.returnFromVoid');
  if (!quantities.some((qty) => qty > 0)) throw new Refusal('refusals.nothingReturned');
  bill.lines.forEach((line, position) => {
    if (checkQuantity(quantities[position], line.unit) > bill.quantitiesLeft[position]) {
      throw new Refusal('refusals.returnOverSold', { field: `line${position}` });
    }
  });
}
