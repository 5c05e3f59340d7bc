/**
 * Runs `read` now and after every write, and reports `{ data }` whenever the answer has changed,
 * or `{ error }`. Writes that land during a read cause one more read, not one each.
 */
export default function watch(db, read, report) {
  let isWatching = true;
  let isReading = false;
  let isStale = false;
  let lastAnswer;

  async function readAndReport() {
    try {
      const data = await read();
      const answer = JSON.stringify(data);
      if (isWatching && answer !== lastAnswer) report({ data });
      lastAnswer = answer;
    } catch (error) {
      if (isWatching) report({ error });
      lastAnswer = undefined;
    }
  }

  async function refresh() {
    isStale = true;
    if (isReading) return;
    isReading = true;
    while (isStale && isWatching) {
      isStale = false;
      await readAndReport();
    }
    isReading = false;
  }

  const stopListening = db.onWrite(refresh);
  refresh();
  return {
    refresh,
    stop() {
      isWatching = false;
      stopListening();
    },
  };
}
