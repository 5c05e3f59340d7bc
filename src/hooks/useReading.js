import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { useParts } from '#context/PartsContext';
import watch from '#db/watch';
import onForeground from '#hooks/onForeground';
import { dayOf } from '#rules/days';

/**
 * The answer of `service(db, request)` as `{ data, error, retry }`. It is read again after a write
 * or a pull, and on returning to the app, when the day may have changed. A hidden screen waits
 * until it is shown.
 */
export default function useReading(service, request = null) {
  const { db } = useParts();
  const [result, setResult] = useState({});
  const watcher = useRef(null);
  const last = useRef(null);
  const requestText = JSON.stringify(request);

  useFocusEffect(
    useCallback(() => {
      // Coming back to a screen reads nothing unless something has changed.
      async function read() {
        const occasion = `${db.writeCount} ${dayOf(db.now())} ${requestText}`;
        if (last.current?.occasion === occasion) return last.current.data;
        const data = await service(db, JSON.parse(requestText));
        last.current = { occasion, data };
        return data;
      }

      const watching = watch(db, read, setResult);
      const stopForeground = onForeground(watching.refresh);
      watcher.current = watching;
      return () => {
        watching.stop();
        stopForeground();
      };
    }, [db, service, requestText]),
  );

  return { ...result, retry: () => watcher.current.refresh() };
}
