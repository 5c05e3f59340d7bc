import Database from 'better-sqlite3';

/** The part of an expo-sqlite connection that the app uses, on real SQLite in Node. */
export default function openNodeSqlite(path = ':memory:') {
  const sqlite = new Database(path);
  // As on a phone. better-sqlite3's own default is eight times as large.
  sqlite.pragma('cache_size = -2000');
  return {
    execAsync: async (text) => void sqlite.exec(text),
    runAsync: async (text, values) => sqlite.prepare(text).run(values),
    getAllAsync: async (text, values) => sqlite.prepare(text).all(values),
    getFirstAsync: async (text, values) => sqlite.prepare(text).get(values) ?? null,
    isInTransactionAsync: async () => sqlite.inTransaction,
    closeAsync: async () => void sqlite.close(),
  };
}
