-- Up Migration

-- A job adds a row to player_totals after its game, so that scoring does not update totals. An
-- all-time read adds the rows that are not yet totalled.
ALTER TABLE match_players ADD is_totalled boolean NOT NULL DEFAULT true;
ALTER TABLE match_players ALTER is_totalled SET DEFAULT false;
CREATE INDEX ON match_players (group_id, membership_id) WHERE NOT is_totalled;

DROP FUNCTION update_player_totals CASCADE;

-- NEW is null for a delete.
CREATE FUNCTION update_player_totals() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  added jsonb = coalesce(NEW.counters, '{}');
  removed jsonb = CASE WHEN OLD.is_totalled THEN OLD.counters ELSE '{}' END;
BEGIN
  IF NOT OLD.is_totalled THEN
    INSERT INTO player_totals (group_id, membership_id, sport)
    VALUES (OLD.group_id, OLD.membership_id, OLD.sport) ON CONFLICT DO NOTHING;
  END IF;
  UPDATE player_totals SET counters = counters || (
    SELECT jsonb_object_agg(
      name, get_counter(counters, name) + get_counter(added, name) - get_counter(removed, name)
    )
    FROM jsonb_object_keys(added || removed) name
  )
  WHERE membership_id = OLD.membership_id AND sport = OLD.sport;
  RETURN NULL;
END $$;
CREATE TRIGGER update_player_totals AFTER UPDATE ON match_players
  FOR EACH ROW WHEN (NEW.is_totalled) EXECUTE FUNCTION update_player_totals();
CREATE TRIGGER subtract_player_totals AFTER DELETE ON match_players
  FOR EACH ROW WHEN (OLD.is_totalled) EXECUTE FUNCTION update_player_totals();
