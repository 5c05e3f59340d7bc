import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';

import pg from 'pg';

const SERVER_URL =
  process.env.DATABASE_URL || `postgres://${userInfo().username}@127.0.0.1:5432/postgres`;

/** Runs a statement on the PostgreSQL server itself, outside any scratch database. */
export async function administer(statement) {
  const client = new pg.Client(SERVER_URL);
  await client.connect().catch((error) => {
    const reason = error.message || error.code;
    throw new Error(`PostgreSQL is needed. Start it, or set DATABASE_URL to one (${reason}).`);
  });
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** A new, empty database on the server at DATABASE_URL, or on the local one. */
export async function createScratchDatabase() {
  const name = `tarazu_scratch_${randomUUID().replaceAll('-', '')}`;
  await administer(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
  const url = new URL(SERVER_URL);
  url.pathname = `/${name}`;
  return { name, url: url.href, drop: () => administer(`DROP DATABASE ${name} WITH (FORCE)`) };
}
