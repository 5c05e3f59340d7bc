import { RECORDS_PER_PAGE } from '#constants/limits';
import { recordFromRow } from '#services/records/read';
import { noteReply, readLinkedState } from '#services/sync/link';

// About what a 2G connection can send before the call times out.
const PUSH_CHARACTERS = 100_000;

/** Sends the outbox until only rejected changes are left. Returns whether it sent anything. */
export default async function pushAll(link) {
  const { db, cloud, deviceId } = link;
  for (let hasSent = false; ; hasSent = true) {
    const { heard, rows } = await db.read(async (sql) => ({
      ...(await readLinkedState(sql, link)),
      rows: await readNextRows(sql),
    }));
    if (rows.length === 0) return hasSent;

    const reply = await cloud.push({ deviceId, heard, changes: rows.map(changeFromRow) });
    await db.write(async (sql) => {
      await noteReply(sql, link, reply);
      const faults = new Map(
        reply.rejected.map(({ index, fault }) => [rows[index].position, fault]),
      );
      await sql.runFor(
        [...faults],
        'UPDATE outbox SET rejection = value ->> 1 FROM json_each(?) WHERE position = value ->> 0',
      );
      await removeFromOutbox(
        sql,
        rows.filter((row) => !faults.has(row.position)),
      );
    });
  }
}

export function removeFromOutbox(sql, rows) {
  return sql.runFor(
    rows.map((row) => row.position),
    'DELETE FROM outbox WHERE position IN (SELECT value FROM json_each(?))',
  );
}

async function readNextRows(sql) {
  const rows = await sql.all(
    `SELECT outbox.position, editId, edit, kind, id, fields, dates
     FROM outbox JOIN records ON id = recordId
     WHERE rejection IS NULL ORDER BY outbox.position LIMIT ?`,
    [RECORDS_PER_PAGE],
  );
  const batch = [];
  let size = 0;
  for (const row of rows) {
    if (size > PUSH_CHARACTERS) break;
    batch.push(row);
    size += (row.edit ?? row.fields).length;
  }
  return batch;
}

function changeFromRow(row) {
  if (row.edit) return { editId: row.editId, record: JSON.parse(row.edit) };
  return { record: recordFromRow(row) };
}
