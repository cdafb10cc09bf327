-- Up Migration

CREATE TABLE notifications (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  -- No foreign key: a user's row is never deleted, and the check would lock each recipient's row.
  user_id uuid NOT NULL,
  group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
  type text NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  -- The ids that the inbox row opens, beside group_id: gameId, matchId, pollId and so on.
  subject jsonb NOT NULL,
  created_at timestamptz(3) NOT NULL,
  read_at timestamptz(3),
  -- When PushSender is next due to send this row. Null once sent, and for inbox-only types.
  push_due_at timestamptz(3),
  push_failure_count integer NOT NULL DEFAULT 0
);
CREATE INDEX ON notifications (user_id, id);
CREATE INDEX ON notifications (group_id);
CREATE INDEX ON notifications (user_id) WHERE read_at IS NULL;
CREATE INDEX ON notifications (push_due_at, id) WHERE push_due_at IS NOT NULL;
