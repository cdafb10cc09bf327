-- Up Migration

-- A notification to a whole group, until it is copied to `notifications` for each recipient.
CREATE TABLE group_notifications (
  id bigint PRIMARY KEY DEFAULT nextval('notifications_id_seq'),
  user_ids uuid[] NOT NULL,
  group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
  type text NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  subject jsonb NOT NULL,
  author_id uuid,
  created_at timestamptz(3) NOT NULL,
  push_due_at timestamptz(3)
);
-- Keeps user_ids in the row and uncompressed.
ALTER TABLE group_notifications SET (toast_tuple_target = 8160);
CREATE INDEX ON group_notifications (group_id);
CREATE INDEX ON group_notifications (author_id) WHERE author_id IS NOT NULL;

-- The copies keep the id under which a phone may already have listed the notification.
ALTER TABLE notifications DROP CONSTRAINT notifications_pkey, ADD PRIMARY KEY (user_id, id);
DROP INDEX notifications_user_id_id_idx;

CREATE INDEX ON memberships (group_id, role) INCLUDE (user_id) WHERE NOT is_archived;
