import pg from 'pg';

import HttpError from '../HttpError.js';

// The classes of PostgreSQL error that mean "not now": connection, resources and shutdown.
const PASSING = /^(08|53|57)/;

// Every bigint here is a count or a time in milliseconds, well inside a safe integer.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

// PostgreSQL plans a named statement once for each connection, instead of at every call.
const statementNames = new Map();
function nameOf(text) {
  if (!statementNames.has(text)) statementNames.set(text, `statement ${statementNames.size}`);
  return statementNames.get(text);
}

function unavailable(cause) {
  throw new HttpError(503, 'The database is not available', { cause });
}

function rethrow(error) {
  if (error instanceof pg.DatabaseError && !PASSING.test(error.code)) throw error;
  unavailable(error);
}

// A dropped connection also fails whichever query next uses it, and is reported there. Without a
// listener, its error event would end the process.
function leaveToNextQuery() {}

/** A pool of connections that answers 503 while PostgreSQL is away, and recovers by itself. */
export default function connect(connectionString) {
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 5000 });
  pool.on('error', leaveToNextQuery);
  pool.on('connect', (client) => client.on('error', leaveToNextQuery));

  async function onOneConnection(work) {
    const client = await pool.connect().catch(unavailable);
    const query = async (text, values) =>
      (await client.query({ name: nameOf(text), text, values }).catch(rethrow)).rows;
    return work(query).finally(() => client.release());
  }

  return {
    query: (statement, values) => onOneConnection((query) => query(statement, values)),
    transact: (work) => onOneConnection((query) => inTransaction(query, work)),
    close: () => pool.end(),
  };
}

async function inTransaction(query, work) {
  await query('BEGIN');
  try {
    const result = await work(query);
    await query('COMMIT');
    return result;
  } catch (error) {
    await query('ROLLBACK');
    throw error;
  }
}
