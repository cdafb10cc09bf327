/** JSON text from PostgreSQL. As a field of a response body, it is sent without being parsed. */
export class RawJson {
  constructor(text) {
    this.text = text;
  }
}

/** Returns the `json` column of each of `rows` as one array. */
export function joinRawJson(rows) {
  return new RawJson(`[${rows.map((row) => row.json).join()}]`);
}

/** Like JSON.stringify, for an object whose top-level fields can be RawJson. */
export function serializeBody(body) {
  const members = Object.entries(body)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => {
      const text = value instanceof RawJson ? value.text : JSON.stringify(value);
      return `${JSON.stringify(key)}:${text}`;
    });
  return `{${members.join()}}`;
}
