import { useStore } from 'zustand';

import { useParts } from '#context/PartsContext';

/** One part of the cart store. The caller is drawn again only when that part changes. */
export default function useCart(select) {
  return useStore(useParts().cart, select);
}
