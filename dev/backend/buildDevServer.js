import { setTimeout } from 'node:timers/promises';

import cors from '@fastify/cors';

import buildServer from '../../server/buildServer.js';
import HttpError from '../../server/HttpError.js';

// Only the reserved test domain, and a subject that no Google account can have.
async function verifyTestLogin(idToken) {
  if (!/^[\w-]+@example\.test$/.test(idToken)) throw new HttpError(401, 'Not a test login');
  return { subject: `test:${idToken}`, email: idToken };
}

/**
 * The real routes with test logins, open to the browser preview. `PUT /dev/faults` with
 * `{ delayMs, status }` makes every other request slow, or fail with that status; `{}` mends it.
 */
export default async function buildDevServer(options) {
  const server = await buildServer({ verifyIdToken: verifyTestLogin, ...options });
  let faults = {};

  server.addHook('preParsing', async (request) => {
    if (request.url === '/dev/faults') return;
    const { delayMs, status } = faults;
    if (delayMs) await setTimeout(delayMs);
    if (status) throw new HttpError(status, 'Told to fail');
  });
  server.register(cors, { origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/, methods: '*' });
  server.put('/dev/faults', async (request) => {
    faults = request.body;
    return faults;
  });
  return server;
}
