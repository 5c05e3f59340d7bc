import { MAX_PAISA, MAX_BARCODE_LENGTH, MAX_BILL_LINES, MAX_LATE_DAYS } from '#constants/limits';
import { CURRENCIES, PAYMENT_METHODS, PAYMENT_TYPES, UNITS } from '#constants/trade';
import {
  between,
  BILL_LETTER,
  findBadOrMissingField,
  isAmount,
  isDay,
  isFlag,
  isId,
  isMoment,
  isName,
  isNote,
  isObject,
  isQuantity,
  listOf,
  matching,
  oneOf,
  orNull,
  textOf,
} from '#rules/records/values';

// A record is `{ kind, id, fields }`. An editable one also has `dates`: when each field was last
// changed, with nothing for a field that never was.

export const EDITABLE_KINDS = ['shop', 'product', 'customer'];

const BILL_LINE = {
  productId: orNull(isId),
  nameSnapshot: isName,
  unit: oneOf(UNITS),
  unitPrice: isAmount,
  costSnapshot: orNull(isAmount),
  qty: isQuantity,
  lineDiscount: isAmount,
  lineTotal: isAmount,
};

function isBillLine(line) {
  return isObject(line) && findBadOrMissingField(BILL_LINE, line) === undefined;
}

export const RECORD_SCHEMAS = {
  shop: {
    name: isName,
    currency: oneOf(Object.keys(CURRENCIES)),
    receiptFooter: isNote,
    lateDays: between(1, MAX_LATE_DAYS),
    lowStockDefault: isQuantity,
  },
  product: {
    name: isName,
    salePrice: isAmount,
    costPrice: orNull(isAmount),
    unit: oneOf(UNITS),
    countsStock: isFlag,
    lowStockThreshold: orNull(isQuantity),
    barcode: orNull(textOf(1, MAX_BARCODE_LENGTH)),
    // Relative, so that the bearer token is only ever sent to our own server.
    photoRemoteUrl: orNull(matching(/^\/media\/[0-9a-f]{64}$/)),
    createdAt: isMoment,
    deleted: isFlag,
  },
  customer: {
    name: isName,
    phone: orNull(matching(/^\+\d{6,15}$/)),
    note: isNote,
    creditLimit: orNull(isAmount),
    createdAt: isMoment,
    deleted: isFlag,
  },
  bill: {
    letter: matching(BILL_LETTER),
    sequence: between(1, 999_999_999),
    lines: listOf(isBillLine, MAX_BILL_LINES),
    subtotal: isAmount,
    billDiscount: isAmount,
    total: isAmount,
    profit: Number.isSafeInteger,
    paymentType: oneOf(PAYMENT_TYPES),
    method: oneOf(PAYMENT_METHODS),
    paidCash: isAmount,
    creditAmount: isAmount,
    duesPaid: isAmount,
    customerId: orNull(isId),
    customerName: orNull(isName),
    previousBalance: orNull(Number.isSafeInteger),
    createdAt: isMoment,
    completedAt: isMoment,
    day: isDay,
  },
  void: { billId: isId, at: isMoment, day: isDay },
  return: {
    billId: isId,
    // One for each of the bill's lines, in their order.
    quantities: listOf(isQuantity, MAX_BILL_LINES),
    at: isMoment,
    day: isDay,
  },
  entry: {
    customerId: isId,
    reason: oneOf(['udhaar', 'payment', 'opening', 'payback', 'reversal']),
    // 1 adds to what the customer owes and -1 takes from it.
    direction: oneOf([1, -1]),
    amount: between(1, MAX_PAISA),
    method: orNull(oneOf(PAYMENT_METHODS)),
    note: isNote,
    reverses: orNull(isId),
    at: isMoment,
    day: isDay,
    recordedAt: isMoment,
  },
  movement: {
    productId: isId,
    reason: oneOf(['opening', 'adjust', 'import', 'receive']),
    delta: Number.isSafeInteger,
    unitCost: orNull(isAmount),
    note: isNote,
    at: isMoment,
  },
};
