-- Up Migration

-- One Google account has one shop. Everything else hangs from it, and goes when it goes.
CREATE TABLE shops (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  google_subject text NOT NULL UNIQUE,
  email text NOT NULL,
  first_currency text, -- stands in for the shop's record until the first push
  latest bigint NOT NULL DEFAULT 0, -- the last number given to a record
  clock bigint NOT NULL DEFAULT 0 -- the latest time told to a phone
);

CREATE TABLE sign_ins (
  refresh_hash text PRIMARY KEY,
  access_hash text NOT NULL UNIQUE,
  access_expires_at bigint NOT NULL,
  shop_id uuid NOT NULL REFERENCES shops ON DELETE CASCADE
);
CREATE INDEX ON sign_ins (shop_id);

CREATE TABLE devices (
  shop_id uuid REFERENCES shops ON DELETE CASCADE,
  id uuid,
  letter text NOT NULL,
  told bigint NOT NULL DEFAULT 0, -- the highest number this phone has been told of
  PRIMARY KEY (shop_id, id)
);

CREATE TABLE records (
  shop_id uuid REFERENCES shops ON DELETE CASCADE,
  id uuid,
  kind text NOT NULL,
  number bigint NOT NULL,
  origin uuid, -- the phone that sent an append-only record; empty for an editable one
  record jsonb NOT NULL,
  PRIMARY KEY (shop_id, id)
);
CREATE UNIQUE INDEX ON records (shop_id, number);

CREATE TABLE applied_edits (
  shop_id uuid REFERENCES shops ON DELETE CASCADE,
  id uuid,
  PRIMARY KEY (shop_id, id)
);

CREATE TABLE photos (
  shop_id uuid REFERENCES shops ON DELETE CASCADE,
  hash text,
  jpeg bytea NOT NULL,
  PRIMARY KEY (shop_id, hash)
);
