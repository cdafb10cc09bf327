// PostgreSQL converts a whole row to JSON about twice as fast as json_build_object builds one.

/** Returns an SQL expression for the rows of `selectSql` as a JSON array, in their order. */
export function buildJsonArray(selectSql) {
  return `(SELECT coalesce(json_agg(item), '[]') FROM (${selectSql}) item)`;
}

/** Returns an SQL expression for the select list `columnsSql` as the text of a JSON object. */
export function buildJsonText(columnsSql) {
  return `(SELECT row_to_json(item)::text FROM (SELECT ${columnsSql}) item)`;
}
