import buildDevServer from '../../dev/backend/buildDevServer';
import createMemoryStore from '../../dev/backend/memoryStore';
import { TEST_LOGINS } from '../../dev/backend/testLogins';
import { connectPhone } from '../../dev/simulation/connectPhone';
import { aCustomer, aProduct, openEmptyDatabase, openTestShop } from './shop';

export const [OWNER, OTHER_OWNER] = TEST_LOGINS;

export const syncStateOf = (phone) => phone.sync.state.getState();

/** Syncs each phone twice, so that every one has heard from every other. */
export async function syncAll(...phones) {
  for (const phone of [...phones, ...phones]) await phone.sync.run();
}

/** Two phones of one shop, in sync, with 10 soap and one customer. */
export async function twoPhones() {
  const store = createMemoryStore();
  const clock = { error: 0 };
  const server = await buildDevServer({ store, now: () => Date.now() + clock.error });
  const first = connectPhone(await openTestShop(), server);
  const second = connectPhone(await openEmptyDatabase(), server);
  const soap = await aProduct(first.db);
  const customer = await aCustomer(first.db);
  for (const phone of [first, second]) {
    await phone.signIn(OWNER);
    await phone.sync.run();
  }

  function pass(milliseconds) {
    clock.error += milliseconds;
    first.db.clockError += milliseconds;
    second.db.clockError += milliseconds;
  }

  /** Syncs, then reads the same thing from both phones. */
  async function onBoth(read) {
    await syncAll(first, second);
    return [await read(first.db), await read(second.db)];
  }

  return { server, store, first, second, soap, customer, pass, onBoth };
}
