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
  -- The poll's rows of `votes`, kept by a trigger. A group document has up to 2,250 of them.
  votes_json json NOT NULL DEFAULT '[]',
  created_at timestamptz(3) NOT NULL,
  FOREIGN KEY (group_id, author_id) REFERENCES memberships (group_id, id) ON DELETE CASCADE
);
-- Keeps votes_json in the row and uncompressed.
ALTER TABLE polls SET (toast_tuple_target = 8160);
CREATE INDEX ON polls (group_id, closes_at, id);

CREATE TABLE votes (
  poll_id uuid NOT NULL REFERENCES polls ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  option_index integer NOT NULL CHECK (option_index >= 0),
  voted_at timestamptz(3) NOT NULL,
  PRIMARY KEY (poll_id, user_id)
);

CREATE FUNCTION build_votes_json(target_poll_id uuid) RETURNS json
  LANGUAGE sql STABLE
  RETURN (
    SELECT coalesce(json_agg(vote), '[]') FROM (
      SELECT user_id AS "userId", option_index AS "optionIndex"
      FROM votes WHERE poll_id = target_poll_id ORDER BY voted_at, user_id
    ) vote
  );

CREATE FUNCTION store_votes_json() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE polls SET votes_json = build_votes_json(id) WHERE id = coalesce(NEW.poll_id, OLD.poll_id);
  RETURN NULL;
END $$;
CREATE TRIGGER store_votes_json AFTER INSERT OR UPDATE OR DELETE ON votes
  FOR EACH ROW EXECUTE FUNCTION store_votes_json();
