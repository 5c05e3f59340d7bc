import { v7 } from 'uuid';

/** Ids rise with time, so new rows land at the end of an index instead of all over it. */
export default function newId() {
  return v7();
}
