-- Up Migration

CREATE TABLE notifications (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  -- No foreign keys, because they would be checked for each of a group's 150 recipients. A user's
  -- row is never deleted, and the trigger below follows the deletion of a group.
  user_id uuid NOT NULL,
  group_id uuid NOT NULL,
  type text NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  -- The ids that the inbox row opens, beside group_id: gameId, matchId, pollId and so on.
  subject jsonb NOT NULL,
  -- The user whom title names. Deleting that account deletes the row.
  author_id uuid,
  created_at timestamptz(3) NOT NULL,
  read_at timestamptz(3),
  -- When PushSender is next due to send this row. Null once sent, and for inbox-only types.
  push_due_at timestamptz(3),
  push_failure_count integer NOT NULL DEFAULT 0
);
CREATE INDEX ON notifications (user_id, id);
CREATE INDEX ON notifications (author_id) WHERE author_id IS NOT NULL;
CREATE INDEX ON notifications (group_id);
CREATE INDEX ON notifications (user_id) WHERE read_at IS NULL;
CREATE INDEX ON notifications (push_due_at, id) WHERE push_due_at IS NOT NULL;

CREATE FUNCTION delete_group_notifications() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM notifications WHERE group_id = OLD.id;
  RETURN NULL;
END $$;
CREATE TRIGGER delete_group_notifications AFTER DELETE ON groups
  FOR EACH ROW EXECUTE FUNCTION delete_group_notifications();
