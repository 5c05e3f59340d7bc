import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import axios from 'axios';

/** Gives a test file the real server on real PostgreSQL, in a process of its own. */
export default function withServerProcess() {
  let child;
  let serverUrl;
  const setFaults = (faults) => axios.put(`${serverUrl}/dev/faults`, faults);

  beforeAll(async () => {
    child = fork('tests/support/serveForTests.js');
    serverUrl = await new Promise((resolve, reject) => {
      child.on('message', resolve);
      child.on('exit', () => reject(new Error('The server did not start. Is PostgreSQL running?')));
    });
  });
  beforeEach(() => setFaults({}));
  afterAll(async () => {
    if (!child.connected) return;
    child.disconnect();
    await once(child, 'exit');
  });

  return {
    setFaults,
    /** The `signIn` part of a phone whose owner has a new Google account. */
    newAccount() {
      const email = `${randomUUID()}@example.test`;
      return { serverUrl, email, getIdToken: async () => email };
    },
  };
}
