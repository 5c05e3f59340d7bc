// Run by startServerProcess: the real server with test logins, until its parent lets go.

import buildDevServer from '../../dev/backend/buildDevServer.js';
import { createScratchDatabase } from '../../dev/scratchDatabase.js';
import openPostgresStore from '../../server/postgres/openPostgresStore.js';

const database = await createScratchDatabase();
const server = await buildDevServer({ store: await openPostgresStore(database.url) });
process.send(await server.listen({ host: '127.0.0.1', port: 0 }));

process.on('disconnect', async () => {
  await server.close();
  await database.drop();
});
