-- Up Migration

-- An invite that is waiting to be sent. The row is deleted after the last attempt.
CREATE TABLE invite_mails (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
  sender_id uuid NOT NULL REFERENCES users,
  email text NOT NULL,
  subject text NOT NULL,
  body text NOT NULL,
  due_at timestamptz(3) NOT NULL,
  failure_count integer NOT NULL DEFAULT 0
);
CREATE INDEX ON invite_mails (due_at, id);
CREATE INDEX ON invite_mails (group_id);
CREATE INDEX ON invite_mails (sender_id);
CREATE INDEX ON invite_mails (email);
