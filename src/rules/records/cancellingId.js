import { v5 } from 'uuid';

const CANCELLATIONS = '6f1c1a52-8b0e-4c57-9a43-52d7e0b6a911';

/** The id of a bill's void or an entry's reversal. Two phones that both cancel it get one id. */
export default function cancellingId(cancelledId) {
  return v5(cancelledId, CANCELLATIONS);
}
