-- Up Migration

-- A weekly game. Its weekday, time and dates are in Asia/Kolkata.
CREATE TABLE series (
  id uuid PRIMARY KEY,
  group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
  -- 0 is Sunday.
  weekday integer NOT NULL CHECK (weekday BETWEEN 0 AND 6),
  time_of_day time NOT NULL,
  latest_occurrence_date date NOT NULL,
  sport sport NOT NULL,
  venue text NOT NULL,
  total_cost_paise integer,
  player_cap integer,
  -- [{ membershipId, mode, amountPaise }]
  sponsors jsonb NOT NULL DEFAULT '[]',
  -- Null selects whoever owns the group when a game is created.
  collector_id uuid,
  is_active boolean NOT NULL DEFAULT true,
  -- Whether the plan refused the next game. The owner is notified when this becomes true.
  is_blocked boolean NOT NULL DEFAULT false,
  created_by uuid NOT NULL REFERENCES users,
  UNIQUE (group_id, id),
  FOREIGN KEY (group_id, collector_id) REFERENCES memberships (group_id, id) ON DELETE CASCADE
);

CREATE TABLE games (
  id uuid PRIMARY KEY,
  -- Incremented by every write to the game document.
  version integer NOT NULL DEFAULT 1,
  group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
  sport sport NOT NULL,
  venue text NOT NULL,
  starts_at timestamptz(3) NOT NULL,
  total_cost_paise integer CHECK (total_cost_paise >= 0),
  status text NOT NULL DEFAULT 'scheduled'
    CHECK (status IN ('scheduled', 'live', 'completed', 'cancelled')),
  player_cap integer CHECK (player_cap > 0),
  is_attendance_saved boolean NOT NULL DEFAULT false,
  is_bonus boolean NOT NULL DEFAULT false,
  collector_id uuid NOT NULL,
  -- Null once the collector has deleted their account and nothing is owed.
  collector_upi_id text,
  series_id uuid,
  -- The date of the series that this game fills. Moving the game does not change it.
  occurrence_date date,
  is_rsvp_reminder_sent boolean NOT NULL DEFAULT false,
  created_by uuid NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (group_id, id),
  UNIQUE (series_id, occurrence_date),
  FOREIGN KEY (group_id, series_id) REFERENCES series (group_id, id) ON DELETE CASCADE,
  FOREIGN KEY (group_id, collector_id) REFERENCES memberships (group_id, id) ON DELETE CASCADE
);
CREATE INDEX ON games (group_id, starts_at, id);
CREATE INDEX ON games (starts_at) WHERE status = 'scheduled' AND NOT is_rsvp_reminder_sent;

CREATE TABLE sponsors (
  group_id uuid NOT NULL,
  game_id uuid NOT NULL,
  membership_id uuid NOT NULL,
  mode text NOT NULL CHECK (mode IN ('full', 'fixed')),
  amount_paise integer CHECK (amount_paise > 0),
  PRIMARY KEY (game_id, membership_id),
  FOREIGN KEY (group_id, game_id) REFERENCES games (group_id, id) ON DELETE CASCADE,
  FOREIGN KEY (group_id, membership_id) REFERENCES memberships (group_id, id) ON DELETE CASCADE,
  CHECK ((mode = 'fixed') = (amount_paise IS NOT NULL))
);

CREATE TABLE rsvps (
  group_id uuid NOT NULL,
  game_id uuid NOT NULL,
  membership_id uuid NOT NULL,
  -- Null for a player who was marked present without replying.
  response text CHECK (response IN ('going', 'not_going')),
  -- games.version when `response` last changed. It orders the waitlist.
  response_version integer NOT NULL,
  attended boolean,
  updated_at timestamptz(3) NOT NULL,
  PRIMARY KEY (game_id, membership_id),
  FOREIGN KEY (group_id, game_id) REFERENCES games (group_id, id) ON DELETE CASCADE,
  FOREIGN KEY (group_id, membership_id) REFERENCES memberships (group_id, id) ON DELETE CASCADE
);
CREATE INDEX ON rsvps (membership_id);

-- The number of each player's rsvps with `attended`, kept by the trigger below.
CREATE TABLE attendance_totals (
  group_id uuid NOT NULL,
  membership_id uuid NOT NULL,
  game_count integer NOT NULL,
  PRIMARY KEY (group_id, membership_id),
  FOREIGN KEY (group_id, membership_id) REFERENCES memberships (group_id, id) ON DELETE CASCADE
);

CREATE FUNCTION update_attendance_totals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW.attended AND OLD.attended IS NOT TRUE THEN
    INSERT INTO attendance_totals AS totals VALUES (NEW.group_id, NEW.membership_id, 1)
    ON CONFLICT (group_id, membership_id) DO UPDATE SET game_count = totals.game_count + 1;
  ELSIF OLD.attended AND NEW.attended IS NOT TRUE THEN
    UPDATE attendance_totals SET game_count = game_count - 1
    WHERE group_id = OLD.group_id AND membership_id = OLD.membership_id;
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER update_attendance_totals AFTER INSERT OR UPDATE OF attended OR DELETE ON rsvps
  FOR EACH ROW EXECUTE FUNCTION update_attendance_totals();
