-- Up Migration

-- History and Stats read only these columns and player_totals. The triggers below maintain them in
-- the transaction of each write, so no statement sets them.
ALTER TABLE matches ADD starts_at timestamptz(3) NOT NULL;
CREATE INDEX ON matches (group_id, starts_at, ordinal) INCLUDE (id);
CREATE INDEX ON matches (group_id, sport, starts_at, ordinal) INCLUDE (id);

-- A year's leaderboard sums thousands of rows, and integers are several times faster than jsonb.
CREATE TYPE leaderboard_counters AS (
  "matchCount" integer, "winCount" integer, "awardCount" integer,
  runs integer, "enteredRuns" integer, "inningsCount" integer, wickets integer,
  "goalCount" integer, "assistCount" integer,
  points integer, "threePointerCount" integer, "tackleCount" integer,
  "setsWon" integer, "pointsWon" integer, "gamesWon" integer
);

ALTER TABLE match_players
  ADD sport sport NOT NULL,
  ADD starts_at timestamptz(3) NOT NULL,
  ADD match_ordinal bigint NOT NULL,
  -- `figures` with matchCount, winCount, lossCount, drawCount and awardCount.
  ADD counters jsonb NOT NULL,
  ADD leaderboard leaderboard_counters NOT NULL;
CREATE INDEX ON match_players (membership_id, starts_at, match_ordinal)
  INCLUDE (sport, result, match_id);
CREATE INDEX ON match_players (group_id, sport, starts_at);

-- The all-time sums of match_players.counters.
CREATE TABLE player_totals (
  group_id uuid NOT NULL,
  membership_id uuid NOT NULL,
  sport sport NOT NULL,
  counters jsonb NOT NULL DEFAULT '{}',
  PRIMARY KEY (membership_id, sport),
  FOREIGN KEY (group_id, membership_id) REFERENCES memberships (group_id, id) ON DELETE CASCADE
);
CREATE INDEX ON player_totals (group_id, sport);

CREATE FUNCTION get_counter(counters jsonb, name text) RETURNS integer
  LANGUAGE sql IMMUTABLE
  RETURN coalesce((counters -> name)::integer, 0);

-- From games to matches.

CREATE FUNCTION set_match_start() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  SELECT starts_at INTO NEW.starts_at FROM games WHERE id = NEW.game_id;
  RETURN NEW;
END $$;
CREATE TRIGGER set_match_start BEFORE INSERT ON matches
  FOR EACH ROW EXECUTE FUNCTION set_match_start();

CREATE FUNCTION propagate_game_start() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE matches SET starts_at = NEW.starts_at WHERE game_id = NEW.id;
  RETURN NULL;
END $$;
CREATE TRIGGER propagate_game_start AFTER UPDATE OF starts_at ON games
  FOR EACH ROW WHEN (OLD.starts_at <> NEW.starts_at) EXECUTE FUNCTION propagate_game_start();

-- From matches to match_players.

CREATE FUNCTION set_player_counters() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  SELECT sport, starts_at, ordinal, NEW.figures || jsonb_build_object(
    'matchCount', 1,
    'winCount', (NEW.result IS NOT DISTINCT FROM 'won')::integer,
    'lossCount', (NEW.result IS NOT DISTINCT FROM 'lost')::integer,
    'drawCount', (NEW.result IS NOT DISTINCT FROM 'drawn')::integer,
    'awardCount', (NEW.membership_id IS NOT DISTINCT FROM player_of_match_id)::integer
  )
  INTO NEW.sport, NEW.starts_at, NEW.match_ordinal, NEW.counters
  FROM matches WHERE id = NEW.match_id;
  NEW.leaderboard = jsonb_populate_record(NULL::leaderboard_counters, NEW.counters);
  RETURN NEW;
END $$;
CREATE TRIGGER set_player_counters BEFORE INSERT OR UPDATE ON match_players
  FOR EACH ROW EXECUTE FUNCTION set_player_counters();

-- The update fires set_player_counters, which also recomputes awardCount.
CREATE FUNCTION propagate_match_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE match_players SET starts_at = NEW.starts_at
  WHERE match_id = NEW.id AND (
    starts_at <> NEW.starts_at OR membership_id IN (OLD.player_of_match_id, NEW.player_of_match_id)
  );
  RETURN NULL;
END $$;
CREATE TRIGGER propagate_match_change AFTER UPDATE OF starts_at, player_of_match_id ON matches
  FOR EACH ROW WHEN (
    (OLD.starts_at, OLD.player_of_match_id) IS DISTINCT FROM (NEW.starts_at, NEW.player_of_match_id)
  ) EXECUTE FUNCTION propagate_match_change();

-- From match_players to player_totals. OLD is null for an insert, and NEW for a delete.

CREATE FUNCTION update_player_totals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'INSERT' THEN
    INSERT INTO player_totals (group_id, membership_id, sport)
    VALUES (NEW.group_id, NEW.membership_id, NEW.sport) ON CONFLICT DO NOTHING;
  END IF;
  UPDATE player_totals SET counters = counters || (
    SELECT jsonb_object_agg(
      name,
      get_counter(counters, name) + get_counter(NEW.counters, name) - get_counter(OLD.counters, name)
    )
    FROM jsonb_object_keys(coalesce(NEW.counters, '{}') || coalesce(OLD.counters, '{}')) name
  )
  WHERE membership_id = coalesce(NEW.membership_id, OLD.membership_id)
    AND sport = coalesce(NEW.sport, OLD.sport);
  RETURN NULL;
END $$;
CREATE TRIGGER update_player_totals AFTER INSERT OR UPDATE OR DELETE ON match_players
  FOR EACH ROW EXECUTE FUNCTION update_player_totals();
