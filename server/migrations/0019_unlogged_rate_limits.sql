-- Up Migration

-- Counting a request then waits for no disk flush. A crash of PostgreSQL resets the counters.
ALTER TABLE rate_limits SET UNLOGGED;
