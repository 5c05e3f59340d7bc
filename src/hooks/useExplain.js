import { useCallback } from 'react';

import { useParts } from '#context/PartsContext';
import { useWording } from '#context/WordingContext';
import Refusal from '#rules/Refusal';

/** Puts an error into the shopkeeper's words. One that the rules did not raise is also reported. */
export default function useExplain() {
  const { device } = useParts();
  const { explain } = useWording();
  return useCallback(
    (error) => {
      if (!(error instanceof Refusal)) device.crashes.report(error);
      return explain(error);
    },
    [device, explain],
  );
}
