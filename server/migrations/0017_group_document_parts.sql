-- Up Migration

-- A change to one player or poll rebuilds only that item of the group document.

ALTER TABLE memberships ADD roster_json text;

CREATE FUNCTION set_roster_json() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  user_name text;
BEGIN
  -- The lock makes a concurrent rename wait for this row, and then update it.
  SELECT display_name INTO user_name FROM users WHERE id = NEW.user_id FOR SHARE;
  SELECT row_to_json(player) INTO NEW.roster_json FROM (
    SELECT NEW.id, NEW.user_id AS "userId", coalesce(user_name, NEW.guest_name) AS name,
      NEW.guest_name AS "guestName", NEW.role, format_iso(NEW.joined_at) AS "joinedAt",
      NEW.archive_reason IS NOT NULL AS "isArchived"
  ) player;
  RETURN NEW;
END $$;
CREATE TRIGGER set_roster_json BEFORE INSERT OR UPDATE ON memberships
  FOR EACH ROW EXECUTE FUNCTION set_roster_json();

UPDATE memberships SET roster_json = NULL;
ALTER TABLE memberships ALTER roster_json SET NOT NULL;

DROP FUNCTION renew_user_roster_revisions CASCADE;

-- The update fires set_roster_json and renew_roster_revision.
CREATE FUNCTION propagate_display_name() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE memberships SET roster_json = NULL WHERE user_id = NEW.id;
  RETURN NULL;
END $$;
CREATE TRIGGER propagate_display_name AFTER UPDATE OF display_name ON users
  FOR EACH ROW WHEN (OLD.display_name IS DISTINCT FROM NEW.display_name)
  EXECUTE FUNCTION propagate_display_name();

DROP FUNCTION renew_polls_revision, store_votes_json, build_votes_json CASCADE;
ALTER TABLE groups DROP polls_revision;
ALTER TABLE polls DROP votes_json, RESET (toast_tuple_target),
  -- Identifies one state of the poll and its votes, as groups.roster_revision does for a roster.
  ADD revision uuid NOT NULL DEFAULT gen_random_uuid();

CREATE FUNCTION renew_poll_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.revision = gen_random_uuid();
  RETURN NEW;
END $$;
CREATE TRIGGER renew_poll_revision BEFORE UPDATE ON polls
  FOR EACH ROW EXECUTE FUNCTION renew_poll_revision();

CREATE FUNCTION propagate_vote_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE polls SET revision = DEFAULT WHERE id = coalesce(NEW.poll_id, OLD.poll_id);
  RETURN NULL;
END $$;
CREATE TRIGGER propagate_vote_change AFTER INSERT OR UPDATE OR DELETE ON votes
  FOR EACH ROW EXECUTE FUNCTION propagate_vote_change();
