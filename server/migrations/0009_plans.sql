-- Up Migration

CREATE TABLE usage_months (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- YYYY-MM in Asia/Kolkata.
  month text NOT NULL,
  -- Includes the bonus game.
  games_created integer NOT NULL DEFAULT 0,
  bonus_used boolean NOT NULL DEFAULT false,
  PRIMARY KEY (user_id, month)
);

-- Finds the games that count toward one month.
CREATE INDEX ON games (group_id, created_at);

CREATE TABLE purchases (
  -- The store's identifier. As the primary key, it binds a receipt to one account.
  transaction_id text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  product_id text NOT NULL,
  created_at timestamptz(3) NOT NULL
);
