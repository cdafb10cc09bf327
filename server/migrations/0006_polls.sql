-- Up Migration

CREATE TABLE polls (
  id uuid PRIMARY KEY,
  group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
  author_id uuid NOT NULL,
  question text NOT NULL,
  options text[] NOT NULL CHECK (cardinality(options) BETWEEN 2 AND 6),
  -- Closing a poll early also sets this column, so it alone decides whether a poll is open.
  closes_at timestamptz(3),
  is_closed_early boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  FOREIGN KEY (group_id, author_id) REFERENCES memberships (group_id, id) ON DELETE CASCADE
);
CREATE INDEX ON polls (group_id, closes_at, id);

CREATE TABLE votes (
  poll_id uuid NOT NULL REFERENCES polls ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  option_index integer NOT NULL CHECK (option_index >= 0),
  voted_at timestamptz(3) NOT NULL,
  PRIMARY KEY (poll_id, user_id)
);
