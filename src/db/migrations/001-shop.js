export default `
-- What happened in the shop, in the form that sync and backups carry.
CREATE TABLE records (
  position INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  kind TEXT NOT NULL,
  billId TEXT, -- on a return or void
  fields TEXT NOT NULL,
  dates TEXT,
  updatedAt INTEGER -- the latest of the dates
);
CREATE INDEX recordsByUpdate ON records (updatedAt) WHERE updatedAt IS NOT NULL;
CREATE INDEX recordsByBill ON records (billId) WHERE billId IS NOT NULL;

-- Worked out from the records, for lists and reports. There are no foreign keys, because a
-- record can arrive before one that it names.

CREATE TABLE products (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  salePrice INTEGER NOT NULL,
  costPrice INTEGER,
  unit TEXT NOT NULL,
  countsStock INTEGER NOT NULL,
  lowStockThreshold INTEGER,
  barcode TEXT,
  barcodeKey TEXT,
  photoRemoteUrl TEXT,
  searchText TEXT NOT NULL,
  deleted INTEGER NOT NULL
);
CREATE INDEX productsByName ON products (searchText) WHERE deleted = 0;
CREATE INDEX productsByBarcode ON products (barcodeKey) WHERE deleted = 0;

CREATE TABLE customers (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  phone TEXT,
  note TEXT NOT NULL,
  creditLimit INTEGER,
  searchText TEXT NOT NULL,
  deleted INTEGER NOT NULL
);

CREATE TABLE bills (
  id TEXT PRIMARY KEY,
  letter TEXT NOT NULL,
  sequence INTEGER NOT NULL,
  customerId TEXT,
  paymentType TEXT NOT NULL,
  method TEXT NOT NULL,
  total INTEGER NOT NULL,
  creditAmount INTEGER NOT NULL,
  profit INTEGER NOT NULL,
  isProfitPartial INTEGER NOT NULL,
  completedAt INTEGER NOT NULL,
  day TEXT NOT NULL,
  isVoid INTEGER NOT NULL
);
CREATE INDEX billsByNumber ON bills (letter, sequence);
CREATE INDEX billsByTime ON bills (completedAt);
CREATE INDEX billsByCustomer ON bills (customerId, completedAt) WHERE customerId IS NOT NULL;
CREATE INDEX billsByDay
  ON bills (day, method, isVoid, total, creditAmount, profit, isProfitPartial);

-- What each return gave back. A void bill has none.
CREATE TABLE refunds (
  billId TEXT NOT NULL,
  id TEXT NOT NULL,
  day TEXT NOT NULL,
  method TEXT NOT NULL,
  amount INTEGER NOT NULL,
  creditBack INTEGER NOT NULL,
  profit INTEGER NOT NULL,
  isProfitPartial INTEGER NOT NULL,
  PRIMARY KEY (billId, id)
);
CREATE INDEX refundsByDay ON refunds (day);

-- Stock moved by sales, returns and voids, kept in day order so a report reads one stretch.
CREATE TABLE billMovements (
  day TEXT NOT NULL,
  billId TEXT NOT NULL,
  position INTEGER NOT NULL,
  productId TEXT NOT NULL,
  reason TEXT NOT NULL,
  delta INTEGER NOT NULL,
  revenue INTEGER NOT NULL,
  PRIMARY KEY (day, billId, position)
) WITHOUT ROWID;

-- Stock moved without a bill.
CREATE TABLE movements (
  id TEXT PRIMARY KEY,
  productId TEXT NOT NULL,
  reason TEXT NOT NULL,
  delta INTEGER NOT NULL,
  unitCost INTEGER,
  note TEXT NOT NULL,
  at INTEGER NOT NULL
);
CREATE INDEX movementsByProduct ON movements (productId, at);

CREATE TABLE entries (
  id TEXT PRIMARY KEY,
  customerId TEXT NOT NULL,
  reason TEXT NOT NULL,
  type TEXT GENERATED ALWAYS AS (
    CASE
      WHEN reason IN ('bill', 'udhaar') THEN 'credit'
      WHEN reason = 'payment' THEN 'payment'
      ELSE 'adjustment'
    END
  ),
  direction INTEGER NOT NULL,
  amount INTEGER NOT NULL,
  debt INTEGER NOT NULL, -- what payments have to cover: the amount lent, less any taken back
  method TEXT,
  note TEXT NOT NULL DEFAULT '',
  billId TEXT,
  reverses TEXT,
  isCancelled INTEGER NOT NULL DEFAULT 0,
  at INTEGER NOT NULL,
  day TEXT NOT NULL,
  recordedAt INTEGER NOT NULL
);
CREATE INDEX entriesByCustomer ON entries (customerId, at, id);
CREATE INDEX entriesByBill ON entries (billId) WHERE billId IS NOT NULL;
CREATE INDEX entriesByReversed ON entries (reverses) WHERE reverses IS NOT NULL;
CREATE INDEX entriesByDay
  ON entries (day, reason, method, amount) WHERE billId IS NULL AND isCancelled = 0;

-- Running sums. The triggers keep them equal to the rows they add up.

CREATE TABLE stocks (productId TEXT PRIMARY KEY, stock INTEGER NOT NULL) WITHOUT ROWID;

CREATE TABLE balances (
  customerId TEXT PRIMARY KEY,
  balance INTEGER NOT NULL,
  oldestUnpaidAt INTEGER,
  lastPaidAt INTEGER
) WITHOUT ROWID;

CREATE TRIGGER movementAdded AFTER INSERT ON movements BEGIN
  INSERT INTO stocks VALUES (new.productId, new.delta)
  ON CONFLICT DO UPDATE SET stock = stock + new.delta;
END;

CREATE TRIGGER billMovementAdded AFTER INSERT ON billMovements BEGIN
  INSERT INTO stocks VALUES (new.productId, new.delta)
  ON CONFLICT DO UPDATE SET stock = stock + new.delta;
END;

CREATE TRIGGER billMovementRemoved AFTER DELETE ON billMovements BEGIN
  UPDATE stocks SET stock = stock - old.delta WHERE productId = old.productId;
END;

CREATE TRIGGER entryAdded AFTER INSERT ON entries BEGIN
  INSERT INTO balances (customerId, balance) VALUES (new.customerId, new.direction * new.amount)
  ON CONFLICT DO UPDATE SET balance = balance + new.direction * new.amount;
END;

CREATE TRIGGER entryRemoved AFTER DELETE ON entries BEGIN
  UPDATE balances SET balance = balance - old.direction * old.amount
  WHERE customerId = old.customerId;
END;

-- This phone's own.

CREATE TABLE phoneState (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;

-- The cart at the counter has no heldAt. Its id becomes the bill's.
CREATE TABLE carts (id TEXT PRIMARY KEY, content TEXT NOT NULL, label TEXT, heldAt INTEGER);

CREATE TABLE photos (
  productId TEXT PRIMARY KEY,
  fileName TEXT NOT NULL,
  remoteUrl TEXT, -- empty until the photo's first upload
  isUploaded INTEGER NOT NULL
);

-- Changes that the server has not taken yet. An add only names its record; an edit has an id of
-- its own and holds the changed fields. Positions are never reused, so a push can remove exactly
-- the rows it sent.
CREATE TABLE outbox (
  position INTEGER PRIMARY KEY AUTOINCREMENT,
  recordId TEXT NOT NULL,
  editId TEXT,
  edit TEXT,
  rejection TEXT
);
CREATE INDEX outboxByRecord ON outbox (recordId);
`;
