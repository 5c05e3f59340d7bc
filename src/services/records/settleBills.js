import { settleTakeBacks } from '#rules/takeBacks';
import { flatten, recordFromRow } from '#services/records/read';

/** Joins each flattened bill with what its stored returns and void have taken back. */
export default async function settleBills(sql, bills) {
  if (bills.length === 0) return [];
  const rows = await sql.all(
    `SELECT kind, id, billId, fields, dates FROM records
     WHERE billId IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(bills.map((bill) => bill.id))],
  );
  const storedFor = (bill, kind) =>
    rows
      .filter((row) => row.billId === bill.id && row.kind === kind)
      .map((row) => flatten(recordFromRow(row)));

  return bills.map((bill) => {
    const [voiding] = storedFor(bill, 'void');
    return { ...bill, ...settleTakeBacks(bill, storedFor(bill, 'return'), voiding) };
  });
}
