import { RECORDS_PER_PAGE } from '#constants/limits';
import { CURRENCIES } from '#constants/trade';
import { BILL_LETTER, UUID } from '#rules/records/values';

import HttpError from '../HttpError.js';
import { attach, pull, push } from '../sync.js';
import having from './having.js';

const NUMBER = { type: 'integer', minimum: 0, maximum: Number.MAX_SAFE_INTEGER };
const ID = { type: 'string', pattern: UUID.source };
const LETTER = { type: 'string', pattern: BILL_LETTER.source };
const DEVICE = { deviceId: ID, heard: NUMBER };
const CHANGES = { type: 'array', maxItems: RECORDS_PER_PAGE, items: { type: 'object' } };

const ATTACH = {
  schema: {
    body: having(
      { option: { enum: ['merge', 'keepCloud'] } },
      {
        currency: { enum: Object.keys(CURRENCIES) },
        previous: having({ billLetter: LETTER }, { deviceId: ID }),
      },
    ),
  },
};
const PUSH = { schema: { body: having({ ...DEVICE, changes: CHANGES }) } };
const PULL = { schema: { querystring: having({ ...DEVICE, since: NUMBER }) } };

export default async function syncRoutes(server, { store, now }) {
  // Each step holds the shop's lock, so numbers are given out in the order that they commit.
  function inShop(request, step, input) {
    return store.withShop(request.shopId, (shop) => {
      if (!shop) throw new HttpError(401, 'This account was deleted');
      return step(shop, input, Math.max(shop.clock, now()));
    });
  }

  server.post('/sync/attach', ATTACH, (request) => inShop(request, attach, request.body));
  server.post('/sync/push', PUSH, (request) => inShop(request, push, request.body));
  server.get('/sync/pull', PULL, (request) => inShop(request, pull, request.query));
}
