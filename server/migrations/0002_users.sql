-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The sign-in identity, "email:<address>". Null for an account that cannot sign in.
  auth_id text UNIQUE,
  email text UNIQUE,
  -- Null until the user enters a name after the first sign-in.
  display_name text,
  upi_id text,
  plan text NOT NULL DEFAULT 'free' CHECK (plan IN ('free', 'player', 'captain', 'club')),
  plan_period text CHECK (plan_period IN ('monthly', 'yearly', 'lifetime')),
  plan_expires_at timestamptz(3),
  push_token text,
  is_email_enabled boolean NOT NULL DEFAULT true,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON users (push_token) WHERE push_token IS NOT NULL;

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz(3) NOT NULL
);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE idempotency_keys (
  user_id uuid NOT NULL,
  key uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, key)
);
