export const firstSchema = `
-- The device's own: kept when it downloads anew.

CREATE TABLE device_state (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;

CREATE TABLE queue (
  position INTEGER PRIMARY KEY,
  id TEXT NOT NULL,
  path TEXT NOT NULL,
  payload TEXT NOT NULL,
  author TEXT NOT NULL,
  state TEXT NOT NULL DEFAULT 'pending',
  attempts INTEGER NOT NULL DEFAULT 0,
  logged_seq INTEGER,
  sent_at INTEGER,
  refusal_code TEXT,
  refusal_message TEXT,
  held INTEGER NOT NULL DEFAULT 0
);
CREATE INDEX queue_unsent ON queue (state, position) WHERE state <> 'sent';

-- Work in progress that must survive a crash, such as carts and a half-done count.
CREATE TABLE drafts (
  kind TEXT NOT NULL,
  id TEXT NOT NULL,
  branch_id TEXT NOT NULL,
  body TEXT NOT NULL,
  saved_at INTEGER NOT NULL,
  PRIMARY KEY (kind, id)
);

-- The download, with this device's unsent operations after it.

CREATE TABLE operations (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  family TEXT,
  path TEXT NOT NULL,
  author TEXT NOT NULL,
  at INTEGER NOT NULL,
  payload TEXT NOT NULL
);
CREATE INDEX operations_by_family ON operations (family) WHERE family IS NOT NULL;

-- Derived from the operations.

CREATE TABLE products (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  code TEXT,
  unit TEXT,
  kind TEXT NOT NULL,
  price INTEGER NOT NULL,
  reorder_level INTEGER,
  archived INTEGER NOT NULL,
  created_at INTEGER NOT NULL,
  name_key TEXT NOT NULL,
  code_key TEXT,
  search TEXT NOT NULL,
  watched INTEGER NOT NULL DEFAULT 0
) WITHOUT ROWID;
CREATE INDEX products_by_name ON products (name_key);
CREATE INDEX products_by_code ON products (code_key) WHERE code_key IS NOT NULL;

CREATE TABLE contacts (
  id TEXT PRIMARY KEY,
  type TEXT NOT NULL,
  name TEXT NOT NULL,
  phone TEXT,
  note TEXT,
  archived INTEGER NOT NULL,
  created_at INTEGER NOT NULL,
  name_key TEXT NOT NULL,
  search TEXT NOT NULL
) WITHOUT ROWID;
CREATE INDEX contacts_by_name ON contacts (type, name_key);

CREATE TABLE documents (
  path TEXT NOT NULL,
  at INTEGER NOT NULL,
  seq INTEGER NOT NULL,
  branch_id TEXT NOT NULL,
  author TEXT NOT NULL,
  status TEXT NOT NULL,
  total INTEGER NOT NULL,
  discount INTEGER NOT NULL,
  balance INTEGER NOT NULL,
  contact_id TEXT,
  label TEXT,
  PRIMARY KEY (path, at, seq)
) WITHOUT ROWID;
-- People look for a receipt by its last digits.
CREATE INDEX sales_by_counter ON documents (substr(label, -6)) WHERE path = 'sale';

CREATE TABLE payment_references (
  reference_key TEXT NOT NULL,
  seq INTEGER NOT NULL,
  n INTEGER NOT NULL,
  PRIMARY KEY (reference_key, seq, n)
) WITHOUT ROWID;

-- Keyed by period first, so that new entries touch only recent pages however long the history is.
CREATE TABLE stock_entries (
  period INTEGER NOT NULL,
  product_id TEXT NOT NULL,
  branch_id TEXT NOT NULL,
  at INTEGER NOT NULL,
  seq INTEGER NOT NULL,
  n INTEGER NOT NULL,
  change INTEGER NOT NULL,
  counted INTEGER,
  struck INTEGER,
  sold INTEGER,
  net INTEGER,
  PRIMARY KEY (period, product_id, branch_id, at, seq, n)
) WITHOUT ROWID;

-- One seek for each period, to reach a product's entries: WHERE period IN stock_periods AND product_id = ?
CREATE VIEW stock_periods AS
  WITH RECURSIVE found (period) AS (
    SELECT MIN(period) FROM stock_entries
    UNION ALL
    SELECT (SELECT MIN(period) FROM stock_entries WHERE period > found.period) FROM found
    WHERE found.period IS NOT NULL
  )
  SELECT period FROM found WHERE period IS NOT NULL;

CREATE TABLE stock_levels (
  product_id TEXT NOT NULL,
  branch_id TEXT NOT NULL,
  balance INTEGER NOT NULL,
  entries INTEGER NOT NULL,
  times_sold INTEGER NOT NULL,
  PRIMARY KEY (product_id, branch_id)
) WITHOUT ROWID;

CREATE TABLE low_stock (
  product_id TEXT NOT NULL,
  branch_id TEXT NOT NULL,
  unseen INTEGER NOT NULL,
  PRIMARY KEY (product_id, branch_id)
) WITHOUT ROWID;

CREATE TABLE cost_entries (
  product_id TEXT NOT NULL,
  at INTEGER NOT NULL,
  seq INTEGER NOT NULL,
  n INTEGER NOT NULL,
  cost INTEGER,
  PRIMARY KEY (product_id, at, seq, n)
) WITHOUT ROWID;

CREATE TABLE money_entries (
  branch_id TEXT NOT NULL,
  method TEXT NOT NULL,
  at INTEGER NOT NULL,
  seq INTEGER NOT NULL,
  n INTEGER NOT NULL,
  change INTEGER NOT NULL,
  counted INTEGER,
  struck INTEGER,
  source TEXT NOT NULL,
  provider TEXT,
  reference TEXT,
  PRIMARY KEY (branch_id, method, at, seq, n)
) WITHOUT ROWID;

CREATE TABLE money_balances (
  branch_id TEXT NOT NULL,
  method TEXT NOT NULL,
  balance INTEGER NOT NULL,
  entries INTEGER NOT NULL,
  PRIMARY KEY (branch_id, method)
) WITHOUT ROWID;

-- For each stock or money account that has been counted: no count of it is later than this.
CREATE TABLE count_horizons (
  ledger TEXT NOT NULL,
  subject TEXT NOT NULL,
  branch_id TEXT NOT NULL,
  at INTEGER NOT NULL,
  PRIMARY KEY (ledger, subject, branch_id)
) WITHOUT ROWID;
CREATE INDEX count_horizons_by_time ON count_horizons (ledger, at);

CREATE TABLE debt_entries (
  contact_id TEXT NOT NULL,
  at INTEGER NOT NULL,
  seq INTEGER NOT NULL,
  n INTEGER NOT NULL,
  change INTEGER NOT NULL,
  struck INTEGER,
  paid INTEGER NOT NULL,
  owed INTEGER NOT NULL,
  source TEXT NOT NULL,
  PRIMARY KEY (contact_id, at, seq, n)
) WITHOUT ROWID;

CREATE TABLE contact_balances (
  contact_id TEXT PRIMARY KEY,
  balance INTEGER NOT NULL,
  entries INTEGER NOT NULL,
  paid INTEGER NOT NULL
) WITHOUT ROWID;
`;
