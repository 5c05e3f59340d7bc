const AFTER_WRITE_MS = 1000;
const INTERVAL_MS = 60_000;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 5 * 60_000;

/**
 * Syncs now, soon after each write, and every minute; after failures, at doubling waits.
 * `now` syncs at once, and `stop` ends it all.
 */
export default function keepSyncing(db, sync) {
  let timer;
  let failures = 0;
  let isRunning = false;
  let isStopped = false;

  function runIn(wait) {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(run, wait);
  }

  async function nextWait() {
    const { status } = sync.state.getState();
    failures = ['offline', 'error'].includes(status) ? failures + 1 : 0;
    if (failures > 0) return Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS);

    const wasWrittenMeanwhile =
      status === 'idle' && (await db.read((sql) => sql.get('SELECT 1 FROM outbox')));
    return wasWrittenMeanwhile ? AFTER_WRITE_MS : INTERVAL_MS;
  }

  async function run() {
    if (isRunning) return;
    isRunning = true;
    try {
      await sync.run();
      if (!isStopped) runIn(await nextWait());
    } finally {
      isRunning = false;
    }
  }

  // Sync's own writes are heard here too, and must not start it again.
  const stopListening = db.onWrite(() => {
    if (!isRunning) runIn(AFTER_WRITE_MS);
  });
  run();

  return {
    now: run,
    stop() {
      isStopped = true;
      clearTimeout(timer);
      stopListening();
    },
  };
}
