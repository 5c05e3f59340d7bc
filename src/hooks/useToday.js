import { useState } from 'react';

import { useParts } from '#context/PartsContext';
import useReading from '#hooks/useReading';
import { dayOf } from '#rules/days';

const today = (db) => dayOf(db.now());

/** Today's day. It moves on for a screen that was left open overnight. */
export default function useToday() {
  const { db } = useParts();
  const [openedOn] = useState(() => today(db));
  return useReading(today).data ?? openedOn;
}
