// Zero-width space and bidirectional marks, which chat apps add to copied text. The zero-width
// joiner and non-joiner are not listed, because Indic scripts and emoji depend on them.
const INVISIBLE_CHARACTERS = /[\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069]/g;
// A field's maxLength can cut an emoji in half. The group captures a complete pair.
const SURROGATES = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\uD800-\uDFFF]/g;
// A letter or digit with its combining marks, so that a Devanagari vowel sign stays attached.
const INITIAL_PATTERN = /[\p{L}\p{N}]\p{M}*/u;

/** Returns `text` on one line, in NFC, with single spaces and no invisible characters. */
export function normalizeText(text) {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(SURROGATES, '$1')
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .trim();
}

export function getFirstName(fullName) {
  return fullName.split(' ')[0];
}

/** Returns the initials of the first `maxCount` words, or the first symbol of a name without letters. */
export function getInitials(name, maxCount = 2) {
  const initials = name.split(' ').flatMap((word) => word.match(INITIAL_PATTERN) ?? []);
  if (initials.length === 0) return [...name][0] ?? '';
  return initials.slice(0, maxCount).join('').toUpperCase();
}

/** Returns `count` followed by the noun in the matching number, for example "1 run" or "2 runs". */
export function formatCount(count, singularNoun, pluralNoun = `${singularNoun}s`) {
  return `${count} ${count === 1 ? singularNoun : pluralNoun}`;
}

/**
 * Returns `value` with Indian digit grouping, for example "1,20,000".
 * Intl.NumberFormat is not used because its output on Hermes varies by operating system.
 */
export function formatInteger(value) {
  return String(value).replace(/\B(?=(\d{2})*\d{3}$)/g, ',');
}
