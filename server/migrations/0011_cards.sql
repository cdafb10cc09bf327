-- Up Migration

-- MatchPost in openapi/cards.yaml, or null until the match is shared to its group.
ALTER TABLE matches ADD COLUMN post json;

CREATE TABLE media (
  -- Random, because it is the image's address and that needs no session.
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Orders images by upload.
  ordinal bigint GENERATED ALWAYS AS IDENTITY,
  match_id uuid NOT NULL REFERENCES matches ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  jpeg bytea NOT NULL
);
CREATE INDEX ON media (match_id);
CREATE INDEX ON media (user_id, ordinal);

-- A JPEG does not compress further.
ALTER TABLE media ALTER COLUMN jpeg SET STORAGE EXTERNAL;
