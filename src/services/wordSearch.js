import { searchWords } from '#rules/text';

// No name has more, and a pasted page must not become a statement too deep for SQLite.
const MAX_WORDS = 40;

/** A condition that holds when `searchText` has every word of the query, and its bound values. */
export default function wordSearch(query) {
  const words = searchWords(query).slice(0, MAX_WORDS);
  const condition = words.map(() => 'instr(searchText, ?)').join(' AND ') || 'true';
  return { condition, words };
}
