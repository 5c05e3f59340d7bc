const UNSEEN_MS = 1000;

/**
 * A camera reports a code on nearly every frame. The returned function says whether a sighting is
 * a new scan, which it is once the code has been out of view for a second.
 */
export function createSightingFilter() {
  const lastSeen = new Map();
  return function isNewScan(code, now) {
    const isNew = !lastSeen.has(code) || now - lastSeen.get(code) >= UNSEEN_MS;
    lastSeen.set(code, now);
    return isNew;
  };
}

/**
 * The phone ignores a request to clear an input once newer keys have arrived, so a gun's second
 * code can land behind its first. This remembers how much of the input's text is already used.
 */
export function createGunText() {
  let used = '';
  const unused = (text) => (text.startsWith(used) ? text.slice(used.length) : text);
  return {
    unused,
    markUsed(text) {
      used = text;
    },
    noteChange(text) {
      const wasCleared = text.length <= used.length || !text.startsWith(used);
      if (wasCleared) used = '';
    },
  };
}
