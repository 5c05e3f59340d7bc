import { capDates, newerFields, winningFields, withEdit } from '#rules/records/edits';
import { editFault, recordFault } from '#rules/records/faults';
import { isId } from '#rules/records/values';

// A pushed change is `{ record }` to add a record, or `{ editId, record }` to edit some fields.

export function changeFault({ editId, record }) {
  if (editId === undefined) return recordFault(record);
  return isId(editId) ? editFault(record) : 'editId';
}

/**
 * Decides what valid changes do to the `stored` editable records. Gives the records to save, and
 * the changes that name a record they cannot apply to. An edit that loses, or was applied before,
 * still gives its record, so that it is renumbered and the sender pulls the value that stands.
 */
export function applyChanges(changes, { stored, appliedEditIds, now }) {
  const touched = new Map();
  const misplaced = [];

  for (const change of changes) {
    const { kind, id, fields, dates } = change.record;
    const current = touched.get(id) ?? stored.get(id);
    if (current ? current.kind !== kind : change.editId) {
      misplaced.push(change);
    } else if (!dates) {
      touched.set(id, current ?? { kind, id, fields });
    } else if (appliedEditIds.has(change.editId)) {
      touched.set(id, current);
    } else {
      const incoming = capDates({ kind, id, fields, dates }, now);
      touched.set(id, current ? merged(current, incoming, change.editId) : incoming);
    }
  }
  return { records: [...touched.values()], misplaced };
}

function merged(current, incoming, isEdit) {
  const winners = isEdit ? winningFields(current, incoming) : newerFields(current, incoming);
  return winners ? withEdit(current, winners) : current;
}
