import { newLine } from '../src/rules/cart.js';
import { freshCart } from '../src/services/carts.js';

/** A cart of `[product, qty]` pairs. */
export default function cartOf(db, items) {
  return { ...freshCart(db), lines: items.map(([product, qty]) => ({ ...newLine(product), qty })) };
}
