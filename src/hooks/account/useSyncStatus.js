import { useStore } from 'zustand';

import { useParts } from '#context/PartsContext';

/** Sync's `status`, its last `error`, and the `progress` of a long download. */
export default function useSyncStatus() {
  return useStore(useParts().sync.state);
}
