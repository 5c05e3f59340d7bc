/**
 * Something the shop's rules do not allow. `reason` is the key of the text that explains it,
 * `values` fill that text, and `field` names the form field at fault, if one is.
 */
export default class Refusal extends Error {
  constructor(reason, { field, ...values } = {}) {
    super(reason);
    this.name = 'Refusal';
    this.reason = reason;
    this.field = field;
    this.values = values;
  }
}

/** Runs a rule and gives `{ value }`, or `{ refusal }` if it refused. Other errors still throw. */
export function attempt(rule) {
  try {
    return { value: rule() };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: error };
    throw error;
  }
}
