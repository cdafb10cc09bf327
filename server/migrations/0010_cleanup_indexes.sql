-- Up Migration

CREATE INDEX ON sessions (expires_at);
CREATE INDEX ON idempotency_keys (created_at);
