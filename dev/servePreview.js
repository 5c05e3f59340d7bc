import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';

import serveFiles from '@fastify/static';
import Fastify from 'fastify';

const FOLDER = resolve('build/preview');

/** Builds the browser preview and serves it on a free local port. */
export default async function servePreview() {
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', FOLDER, 'dev'], {
    env: { ...process.env, EXPO_OFFLINE: '1', NODE_ENV: 'production' },
    stdio: 'pipe',
  });
  const server = Fastify({ forceCloseConnections: true }).register(serveFiles, { root: FOLDER });
  return { url: await server.listen({ host: '127.0.0.1', port: 0 }), close: () => server.close() };
}
