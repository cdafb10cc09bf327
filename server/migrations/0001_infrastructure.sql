-- Up Migration

-- Formats a timestamp inside JSON as JavaScript's Date.prototype.toISOString does.
CREATE FUNCTION format_iso(value timestamptz) RETURNS text
  LANGUAGE sql STABLE
  RETURN to_char(value AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

-- The columns that rate-limiter-flexible requires.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- The columns that @socket.io/postgres-adapter requires.
CREATE TABLE socket_io_attachments (
  id bigserial UNIQUE,
  created_at timestamptz DEFAULT now(),
  payload bytea
);
