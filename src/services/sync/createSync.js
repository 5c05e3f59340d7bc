import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import Refusal from '#rules/Refusal';
import createCloud from '#services/api/createCloud';
import { getPhoneState } from '#services/phoneState';
import { beginSignIn, finishSignIn, getAccount, signOut } from '#services/sync/account';
import { LinkEnded } from '#services/sync/link';
import syncOnce from '#services/sync/syncOnce';

const GUEST = { status: 'guest', error: null, progress: null };

/**
 * The phone's connection to its cloud shop. `state` holds the `status` (guest, idle, syncing,
 * offline or error), the last `error`, and the `progress` of a long download.
 */
export default function createSync(db, device, httpOptions) {
  const cloud = createCloud(device.secrets, { baseURL: device.signIn?.serverUrl, ...httpOptions });
  const parts = { db, cloud, device };
  const state = createStore(() => GUEST);
  const turn = new Mutex();

  async function syncAndReport() {
    const { accountEmail, deviceId } = await getPhoneState(db);
    if (!accountEmail) return;

    state.setState({ status: 'syncing' });
    const error = await syncOnce({ ...parts, deviceId }, (progress) => state.setState({ progress }))
      .then(findRejections)
      .catch((failure) => (failure instanceof LinkEnded ? null : failure));
    if (error && !(error instanceof Refusal)) device.crashes.report(error);

    const isSignedIn = Boolean((await getPhoneState(db)).accountEmail);
    state.setState(isSignedIn ? { status: statusAfter(error), error, progress: null } : GUEST);
  }

  async function findRejections() {
    const { rejected } = await getAccount(db);
    return rejected > 0 ? new Refusal('sync.rejected', { count: rejected }) : null;
  }

  async function leave() {
    await signOut(parts);
    state.setState(GUEST);
  }

  return {
    state,
    run: () => turn.runExclusive(syncAndReport),
    beginSignIn: (idToken) => beginSignIn(parts, idToken),

    async finishSignIn(signIn, option) {
      state.setState(GUEST);
      await finishSignIn(parts, signIn, option);
      state.setState({ status: 'syncing', progress: option === 'resume' ? null : 0 });
    },

    signOut: leave,

    async deleteCloud() {
      await cloud.deleteAccount();
      await leave();
    },
  };
}

function statusAfter(error) {
  if (!error) return 'idle';
  return error.reason === 'sync.unreachable' ? 'offline' : 'error';
}
