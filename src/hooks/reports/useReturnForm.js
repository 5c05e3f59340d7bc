import { useState } from 'react';

import { useParts } from '#context/PartsContext';
import useForm from '#hooks/useForm';
import { quantityField } from '#rules/fields';
import { returnItems } from '#services/bills';
import newId from '#services/newId';

/** A quantity to return for each of a bill's lines. The fields are named line0, line1 and so on. */
export default function useReturnForm(bill, onDone) {
  const { db } = useParts();
  const [id] = useState(newId);
  const names = bill.lines.map((line, position) => `line${position}`);
  const forEachLine = (valueOf) =>
    Object.fromEntries(bill.lines.map((line, position) => [names[position], valueOf(line)]));
  const fields = forEachLine((line) => quantityField(line.unit, { optional: true }));

  const form = useForm({
    initialValues: forEachLine(() => ''),
    fields: () => fields,
    async onSave(values) {
      const quantities = names.map((name) => values[name] ?? 0);
      await returnItems(db, { id, billId: bill.id, quantities });
      onDone();
    },
  });

  return { form, names, quantities: names.map((name) => form.valueOf(name) ?? 0) };
}
