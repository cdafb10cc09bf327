-- Up Migration

CREATE TABLE matches (
  id uuid PRIMARY KEY,
  -- Orders matches by creation.
  ordinal bigint GENERATED ALWAYS AS IDENTITY,
  group_id uuid NOT NULL,
  game_id uuid NOT NULL,
  sport sport NOT NULL,
  team_a text NOT NULL,
  team_b text NOT NULL,
  rules_json json NOT NULL,
  -- The starting [{ membershipId, team }], in batting order. A late arrival is an event.
  players json NOT NULL,
  entered_live boolean NOT NULL,
  player_of_match_id uuid,
  -- The summary of the log, stored in the transaction that appends to it.
  status text NOT NULL CHECK (status IN ('live', 'completed')),
  winner text CHECK (winner IN ('A', 'B', 'draw')),
  result_text text NOT NULL,
  scores json NOT NULL,
  last_seq integer NOT NULL DEFAULT 0,
  log_byte_count integer NOT NULL DEFAULT 0,
  -- The holder of the scoring lock, or the last scorer of a finished match.
  scorer_id uuid NOT NULL,
  scorer_installation_id uuid,
  -- Not hashed, so that sharing again gives the same link.
  live_token text UNIQUE,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (group_id, id),
  FOREIGN KEY (group_id, game_id) REFERENCES games (group_id, id) ON DELETE CASCADE,
  FOREIGN KEY (group_id, scorer_id) REFERENCES memberships (group_id, id) ON DELETE CASCADE,
  FOREIGN KEY (group_id, player_of_match_id) REFERENCES memberships (group_id, id) ON DELETE CASCADE
);
CREATE INDEX ON matches (game_id, ordinal);
CREATE INDEX ON matches (group_id, sport, ordinal);

-- Derived from the log, with one row for each player.
CREATE TABLE match_players (
  group_id uuid NOT NULL,
  match_id uuid NOT NULL,
  membership_id uuid NOT NULL,
  team text NOT NULL CHECK (team IN ('A', 'B', 'both')),
  -- Null while the match is live, after no result, and for a player on both sides.
  result text CHECK (result IN ('won', 'lost', 'drawn')),
  -- The engine's counters, such as runs or goals.
  figures jsonb NOT NULL,
  PRIMARY KEY (match_id, membership_id),
  FOREIGN KEY (group_id, match_id) REFERENCES matches (group_id, id) ON DELETE CASCADE,
  FOREIGN KEY (group_id, membership_id) REFERENCES memberships (group_id, id) ON DELETE CASCADE
);

CREATE TABLE match_events (
  match_id uuid NOT NULL REFERENCES matches ON DELETE CASCADE,
  seq integer NOT NULL CHECK (seq > 0),
  id uuid NOT NULL,
  version integer NOT NULL,
  type text NOT NULL,
  payload json NOT NULL,
  occurred_at timestamptz(3) NOT NULL,
  PRIMARY KEY (match_id, seq),
  UNIQUE (match_id, id)
);
