import { dateOf, dayOf } from '../../src/rules/days';

/** The browser's date input, in place of the phone's calendar. */
export default function Calendar({ date, latest, onPick }) {
  function change({ target }) {
    if (target.validity.valid) onPick(dateOf(target.value));
  }

  return (
    <input
      type="date"
      required
      defaultValue={dayOf(date)}
      min="2000-01-01"
      max={dayOf(latest)}
      onChange={change}
      style={{ padding: 12, fontSize: 16 }}
    />
  );
}
