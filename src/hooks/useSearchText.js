import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';

// Longer than the gap between a gun's keys, and too short for a person to notice.
const SETTLE_MS = 80;

/** The text that a list is filtered by, and the function to call at each key. */
export default function useSearchText() {
  const [query, setQuery] = useState('');
  const search = useMemo(() => debounce(setQuery, SETTLE_MS), []);
  useEffect(() => search.cancel, [search]);
  return [query, search];
}
