// PostgreSQL converts a whole row to JSON about twice as fast as json_build_object builds one.

/** Returns an SQL expression for the rows of `selectSql` as a JSON array, in their order. */
export function buildJsonArray(selectSql) {
  return `(SELECT coalesce(json_agg(item), '[]') FROM (${selectSql}) item)`;
}

/**
 * Returns an SQL expression for the select list `columnsSql` as a JSON object. `pg` parses one JSON
 * column faster than a row of many columns.
 */
export function buildJsonObject(columnsSql) {
  return `(SELECT row_to_json(item) FROM (SELECT ${columnsSql}) item)`;
}

/** Like buildJsonObject, as text that `pg` does not parse. */
export function buildJsonText(columnsSql) {
  return `${buildJsonObject(columnsSql)}::text`;
}
