-- Up Migration

-- Each revision identifies one state of the roster or the polls, so a process can cache their JSON.
-- A revision is random, so one from a transaction that rolls back is never used again.
ALTER TABLE groups
  ADD roster_revision uuid NOT NULL DEFAULT gen_random_uuid(),
  ADD polls_revision uuid NOT NULL DEFAULT gen_random_uuid();

CREATE FUNCTION renew_roster_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE groups SET roster_revision = DEFAULT WHERE id = coalesce(NEW.group_id, OLD.group_id);
  RETURN NULL;
END $$;
CREATE TRIGGER renew_roster_revision AFTER INSERT OR UPDATE OR DELETE ON memberships
  FOR EACH ROW EXECUTE FUNCTION renew_roster_revision();

CREATE FUNCTION renew_user_roster_revisions() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE groups SET roster_revision = DEFAULT
  WHERE id IN (SELECT group_id FROM memberships WHERE user_id = NEW.id);
  RETURN NULL;
END $$;
CREATE TRIGGER renew_user_roster_revisions AFTER UPDATE OF display_name ON users
  FOR EACH ROW WHEN (OLD.display_name IS DISTINCT FROM NEW.display_name)
  EXECUTE FUNCTION renew_user_roster_revisions();

-- A vote also fires this trigger, because it updates polls.votes_json.
CREATE FUNCTION renew_polls_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE groups SET polls_revision = DEFAULT WHERE id = coalesce(NEW.group_id, OLD.group_id);
  RETURN NULL;
END $$;
CREATE TRIGGER renew_polls_revision AFTER INSERT OR UPDATE OR DELETE ON polls
  FOR EACH ROW EXECUTE FUNCTION renew_polls_revision();
