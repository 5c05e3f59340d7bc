import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { eachYearOfInterval } from 'date-fns/eachYearOfInterval';

import { ONE_RUPEE } from '#constants/limits';
import { dateOf, dayOf, daysBetween } from '#rules/days';

// A phone has room for about sixty bars. A period is named by the start of its days' names:
// 2027-01-08, 2027-01 or 2027.
const BAR_SPANS = [
  { mostDays: 62, nameLength: 10, startsIn: eachDayOfInterval },
  { mostDays: 3 * 366, nameLength: 7, startsIn: eachMonthOfInterval },
  { mostDays: Infinity, nameLength: 4, startsIn: eachYearOfInterval },
];

/** Sales and profit for every day of a report, empty ones too; by month or year for a long one. */
export function chartPeriods({ from, to, takings }) {
  const { nameLength, startsIn } = BAR_SPANS.find(
    ({ mostDays }) => daysBetween(from, to) < mostDays,
  );
  const periods = new Map();
  for (const start of startsIn({ start: dateOf(from), end: dateOf(to) })) {
    const name = dayOf(start).slice(0, nameLength);
    periods.set(name, { name, sales: 0, profit: 0 });
  }
  for (const { day, sales, profit } of takings) {
    const period = periods.get(day.slice(0, nameLength));
    period.sales += sales;
    period.profit += profit;
  }
  return [...periods.values()];
}

/** Evenly spaced round amounts, lowest first, that take in zero and every one of the amounts. */
export function axisTicks(amounts) {
  const low = Math.min(0, ...amounts);
  const high = Math.max(low + ONE_RUPEE, 0, ...amounts);
  const roughStep = Math.max(ONE_RUPEE, (high - low) / 3);
  const power = 10 ** Math.floor(Math.log10(roughStep));
  const step = [1, 2, 5, 10].map((factor) => factor * power).find((size) => size >= roughStep);

  const ticks = [];
  for (let tick = Math.floor(low / step) * step; tick < high + step; tick += step) ticks.push(tick);
  return ticks;
}

/** An axis label, such as 500, 20k or 1.5M. */
export function shortAmount(amount) {
  const rupees = amount / ONE_RUPEE;
  if (Math.abs(rupees) >= 1_000_000) return `${rupees / 1_000_000}M`;
  if (Math.abs(rupees) >= 1000) return `${rupees / 1000}k`;
  return String(rupees);
}
