function rowText({ type, text, figure }) {
  if (type === 'rule') return '──────────────';
  return figure ? `${text}:  ${figure}` : text;
}

/** A slip as a chat message. Each Urdu line is marked right-to-left, as many start with a digit. */
export default function slipAsText(rows, { isUrdu }) {
  return rows.map((row) => (isUrdu ? '\u200F' : '') + rowText(row)).join('\n');
}
