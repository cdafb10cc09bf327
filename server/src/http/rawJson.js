/** JSON text from PostgreSQL. As a field of a response body, it is sent without being parsed. */
export class RawJson {
  constructor(text) {
    this.text = text;
  }
}

/** Unlike Array.prototype.join, concatenation does not copy the texts, which reach 80 KB. */
function joinWithCommas([firstText = '', ...otherTexts]) {
  return otherTexts.reduce((result, text) => `${result},${text}`, firstText);
}

/** Returns the array whose elements have the JSON `texts`. */
export function joinRawJson(texts) {
  return new RawJson(`[${joinWithCommas(texts)}]`);
}

/** Like JSON.stringify, for an object whose top-level fields can be RawJson. */
export function serializeObject(object) {
  const members = Object.entries(object)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => {
      const text = value instanceof RawJson ? value.text : JSON.stringify(value);
      return `${JSON.stringify(key)}:${text}`;
    });
  return `{${joinWithCommas(members)}}`;
}
