-- Up Migration

-- Finds the example group, and allows only one.
CREATE UNIQUE INDEX ON groups (is_example) WHERE is_example;
