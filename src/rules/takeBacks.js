import { lineCost } from '#rules/bill';
import { multiplyDivide, sumOf } from '#rules/numbers';

// Rounding the running totals, not the slices, makes all the slices add up to the whole amount.
function slice(amount, from, to, whole) {
  if (whole === 0) return 0;
  return multiplyDivide(amount, to, whole) - multiplyDivide(amount, from, whole);
}

/** What was really paid for each line, once the bill discount is spread over them. */
export function amountsPaid(bill) {
  let before = 0;
  return bill.lines.map(({ lineTotal }) => {
    const paid = slice(bill.total, before, before + lineTotal, bill.subtotal);
    before += lineTotal;
    return paid;
  });
}

/**
 * Works out what each return gives back. A void is one last return, of all that is left.
 * Returns are taken in id order and cut to what was sold, so every phone reaches the same figures
 * whatever order they arrive in.
 *
 * A take-back's `amount` is `creditBack`, which comes off the khata, plus `paidBack`.
 */
export function settleTakeBacks(bill, returns, voiding) {
  const requests = [...returns]
    .sort((a, b) => (a.id < b.id ? -1 : 1))
    .map((request) => ({ ...request, reason: 'return' }));
  if (voiding) {
    requests.push({ ...voiding, reason: 'void', quantities: bill.lines.map((line) => line.qty) });
  }

  const paid = amountsPaid(bill);
  const quantitiesLeft = bill.lines.map((line) => line.qty);
  let creditLeft = bill.creditAmount;

  function takeBackLine(line, position, wanted = 0) {
    const qty = Math.min(wanted, quantitiesLeft[position]);
    const earlier = line.qty - quantitiesLeft[position];
    quantitiesLeft[position] -= qty;
    return {
      position,
      qty,
      amount: slice(paid[position], earlier, earlier + qty, line.qty),
      cost: slice(lineCost(line), earlier, earlier + qty, line.qty),
    };
  }

  const takeBacks = requests.map(({ id, reason, at, day, quantities }) => {
    const lines = bill.lines
      .map((line, position) => takeBackLine(line, position, quantities[position]))
      .filter((line) => line.qty > 0);
    const amount = sumOf(lines, (line) => line.amount);
    const profit = amount - sumOf(lines, (line) => line.cost);
    const creditBack = Math.min(amount, creditLeft);
    creditLeft -= creditBack;
    return {
      id,
      reason,
      at,
      day,
      lines,
      amount,
      creditBack,
      paidBack: amount - creditBack,
      profit,
    };
  });

  return { takeBacks, quantitiesLeft, creditLeft, isVoid: Boolean(voiding) };
}

/** What a new return of these quantities would give back on a settled bill. */
export function previewReturn(bill, quantities) {
  const soFar = bill.lines.map((line, position) => line.qty - bill.quantitiesLeft[position]);
  const returns = [
    { id: 1, quantities: soFar },
    { id: 2, quantities },
  ];
  return settleTakeBacks(bill, returns).takeBacks[1];
}
