-- Up Migration

CREATE TYPE sport AS ENUM (
  'cricket', 'football', 'futsal', 'hockey', 'basketball', 'kabaddi',
  'badminton', 'tennis', 'table_tennis', 'volleyball', 'pickleball'
);

CREATE TABLE groups (
  id uuid PRIMARY KEY,
  -- Incremented by every write to the group document.
  version integer NOT NULL DEFAULT 1,
  name text NOT NULL,
  sport sport NOT NULL,
  invite_code text UNIQUE,
  upi_id text NOT NULL,
  upi_qr_payload text,
  owner_id uuid NOT NULL REFERENCES users,
  is_example boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  CHECK (is_example = (invite_code IS NULL))
);
CREATE INDEX ON groups (owner_id, created_at);

CREATE TABLE memberships (
  id uuid PRIMARY KEY,
  group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
  user_id uuid REFERENCES users,
  guest_name text,
  role text NOT NULL CHECK (role IN ('captain', 'member', 'guest')),
  joined_at timestamptz(3) NOT NULL,
  archive_reason text CHECK (archive_reason IN ('left', 'removed')),
  is_archived boolean GENERATED ALWAYS AS (archive_reason IS NOT NULL) STORED,
  UNIQUE (user_id, group_id),
  -- The target of composite foreign keys, which keep a membership inside its group.
  UNIQUE (group_id, id),
  CHECK ((role = 'guest') = (user_id IS NULL)),
  CHECK (user_id IS NOT NULL OR guest_name IS NOT NULL)
);
