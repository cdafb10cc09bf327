-- Up Migration

-- The statement that inserts a match's players copies the match's columns, including the award,
-- so the trigger does not read the match once for each row.
DROP FUNCTION set_player_counters CASCADE;

ALTER TABLE match_players ADD is_player_of_match boolean NOT NULL DEFAULT false;
UPDATE match_players SET is_player_of_match = true WHERE get_counter(counters, 'awardCount') = 1;

CREATE FUNCTION set_player_counters() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.counters = NEW.figures || CASE NEW.result
    WHEN 'won' THEN jsonb '{"matchCount": 1, "winCount": 1}'
    WHEN 'lost' THEN '{"matchCount": 1, "lossCount": 1}'
    WHEN 'drawn' THEN '{"matchCount": 1, "drawCount": 1}'
    ELSE '{"matchCount": 1}'
  END;
  IF NEW.is_player_of_match THEN
    NEW.counters = NEW.counters || '{"awardCount": 1}';
  END IF;
  NEW.leaderboard = jsonb_populate_record(NULL::leaderboard_counters, NEW.counters);
  RETURN NEW;
END $$;
CREATE TRIGGER set_player_counters BEFORE INSERT OR UPDATE ON match_players
  FOR EACH ROW EXECUTE FUNCTION set_player_counters();

CREATE OR REPLACE FUNCTION propagate_match_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE match_players
  SET starts_at = NEW.starts_at,
    is_player_of_match = membership_id IS NOT DISTINCT FROM NEW.player_of_match_id
  WHERE match_id = NEW.id AND (
    starts_at <> NEW.starts_at OR membership_id IN (OLD.player_of_match_id, NEW.player_of_match_id)
  );
  RETURN NULL;
END $$;
