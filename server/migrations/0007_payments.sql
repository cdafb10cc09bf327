-- Up Migration

CREATE TABLE payments (
  group_id uuid NOT NULL,
  game_id uuid NOT NULL,
  id uuid NOT NULL,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  -- Shared by the payments that one transfer makes for several games.
  transfer_id uuid NOT NULL,
  membership_id uuid NOT NULL,
  -- Negative for a refund. It never changes.
  amount_paise integer NOT NULL CHECK (amount_paise <> 0),
  status text NOT NULL CHECK (status IN ('claimed', 'paid', 'waived', 'void')),
  was_claimed boolean NOT NULL,
  -- The ids under which other phones recorded the same payment.
  merged_ids uuid[] NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (game_id, id),
  FOREIGN KEY (group_id, game_id) REFERENCES games (group_id, id) ON DELETE CASCADE,
  FOREIGN KEY (group_id, membership_id) REFERENCES memberships (group_id, id) ON DELETE CASCADE
);

CREATE TABLE shares (
  group_id uuid NOT NULL,
  game_id uuid NOT NULL,
  membership_id uuid NOT NULL,

  -- The result of computeShares, stored by every write that can change it.
  amount_paise bigint NOT NULL,
  status text NOT NULL CHECK (status IN ('owed', 'claimed', 'paid', 'waived')),
  split_paise integer NOT NULL,
  paid_paise bigint NOT NULL,
  -- Negative when a refund is due.
  balance_paise bigint NOT NULL,
  is_difference_settled boolean NOT NULL,
  is_open boolean NOT NULL,
  paid_at timestamptz(3),

  -- Copied from the game, so that a list of dues reads no RSVPs or sponsors.
  collector_id uuid NOT NULL,
  split jsonb NOT NULL,

  -- split_paise when a captain last settled the difference.
  settled_paise integer,
  last_requested_at timestamptz(3),
  last_reminder_at timestamptz(3),
  reminder_count integer NOT NULL DEFAULT 0,
  pay_token text,

  PRIMARY KEY (game_id, membership_id),
  FOREIGN KEY (group_id, game_id) REFERENCES games (group_id, id) ON DELETE CASCADE,
  FOREIGN KEY (group_id, membership_id) REFERENCES memberships (group_id, id) ON DELETE CASCADE
);
CREATE INDEX ON payments (membership_id);
CREATE INDEX ON shares (membership_id, is_open);
CREATE INDEX ON shares (collector_id) WHERE is_open;
CREATE INDEX ON shares (reminder_count) WHERE status = 'owed';
CREATE UNIQUE INDEX ON shares (pay_token) WHERE pay_token IS NOT NULL;

-- The games that still hold the UPI ID of a deleted account, because money is owed to it.
CREATE TABLE upi_id_erasures (
  game_id uuid PRIMARY KEY REFERENCES games ON DELETE CASCADE,
  upi_id text NOT NULL
);

-- The body of a request or a reminder ends with the game's UPI ID, which must not become outdated.
CREATE FUNCTION propagate_collector_upi_id() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE notifications
  SET body = regexp_replace(body, ' · UPI ID [^ ]+$', '')
    || coalesce(' · UPI ID ' || NEW.collector_upi_id, '')
  WHERE subject ->> 'gameId' = NEW.id::text AND type IN ('payment_requested', 'payment_reminder');
  RETURN NULL;
END $$;
CREATE TRIGGER propagate_collector_upi_id AFTER UPDATE OF collector_upi_id ON games
  FOR EACH ROW WHEN (OLD.collector_upi_id IS DISTINCT FROM NEW.collector_upi_id)
  EXECUTE FUNCTION propagate_collector_upi_id();
CREATE INDEX ON notifications ((subject ->> 'gameId'))
  WHERE type IN ('payment_requested', 'payment_reminder');
