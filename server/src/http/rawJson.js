/** JSON text from PostgreSQL. As a field of a response body, it is sent without being parsed. */
export class RawJson {
  constructor(text) {
    this.text = text;
  }
}

/** Returns the array whose elements have the JSON `texts`. */
export function joinRawJson(texts) {
  return new RawJson(`[${texts.join()}]`);
}

/** Like JSON.stringify, for an object whose top-level fields can be RawJson. */
export function serializeObject(object) {
  const members = Object.entries(object)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => {
      const text = value instanceof RawJson ? value.text : JSON.stringify(value);
      return `${JSON.stringify(key)}:${text}`;
    });
  return `{${members.join()}}`;
}
