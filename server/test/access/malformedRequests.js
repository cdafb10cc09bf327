const PLACEHOLDER = 'value to replace';
const NESTING_DEPTH = 20_000;
const NIL_UUID = '00000000-0000-0000-0000-000000000000';

// JSON text by the kind of the valid value. JSON.stringify cannot produce all of it.
const MALFORMED_JSON = {
  string: {
    'a number': '7',
    NUL: '"\\u0000"',
    'a lone surrogate': '"\\ud83c"',
    '100,001 characters': `"${'a'.repeat(100_001)}"`,
  },
  timestamp: {
    'a number': '1809145800000',
    '31 February': '"2028-02-31T01:30:00.000Z"',
    'hour 25': '"2028-02-01T25:30:00.000Z"',
    'an impossible offset': '"2028-02-01T01:30:00+23:59"',
    'year 275760': '"+275760-09-13T00:00:00.000Z"',
  },
  number: { text: '"seven"', 'a fraction': '1.5', '1e30': '1e30', 'negative infinity': '-1e999' },
  boolean: { text: '"yes"' },
  array: {
    'an object': '{}',
    'a null item': '[null,null]',
    'deep nesting': '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
  },
  object: {
    null: 'null',
    'an array': '[]',
    'a __proto__ key': '{"__proto__":{"role":"captain"}}',
    'deep nesting': `${'{"a":'.repeat(NESTING_DEPTH)}1${'}'.repeat(NESTING_DEPTH)}`,
  },
};

const MALFORMED_CURSORS = [
  'abc',
  '9'.repeat(30),
  '\0 \0',
  `2028-02-31T01:30:00.000Z ${NIL_UUID}`,
  '2028-02-31T01:30:00.000Z 1',
  'a b c',
].map((sortKey) => Buffer.from(sortKey).toString('base64url'));

// By the parameter's location. Path values are already percent-encoded.
const MALFORMED_PARAMETERS = {
  path: { field: 'params', values: ['7', '%00', '%ED%A0%BC', 'a'.repeat(2000)] },
  query: { field: 'query', values: ['\0', '-1.5', '9'.repeat(2000), ['a', 'b']] },
  header: { field: 'headers', values: ['7'] },
};

function getValueKind(value) {
  if (Array.isArray(value)) return 'array';
  return typeof value === 'string' && /^[\d-]{10}T/.test(value) ? 'timestamp' : typeof value;
}

/** Returns `{ keys, value }` for `value` and for everything inside it. */
function listNodes(value, keys = []) {
  const entries = typeof value === 'object' ? Object.entries(value) : [];
  return [{ keys, value }, ...entries.flatMap(([key, child]) => listNodes(child, [...keys, key]))];
}

function insertPlaceholder(value, [key, ...childKeys]) {
  if (key === undefined) return PLACEHOLDER;
  return Object.assign(structuredClone(value), { [key]: insertPlaceholder(value[key], childKeys) });
}

function listFieldChanges(body) {
  const nodes = listNodes(body).filter(({ value }) => value !== undefined);
  return nodes.flatMap(({ keys, value }) =>
    Object.entries(MALFORMED_JSON[getValueKind(value)]).map(([name, json]) => ({
      description: `${['body', ...keys].join('.')}: ${name}`,
      body: JSON.stringify(insertPlaceholder(body, keys)).replace(`"${PLACEHOLDER}"`, json),
    })),
  );
}

function listBodyChanges(body) {
  if (!body) return [];
  const isJson = !Buffer.isBuffer(body);
  const bytes = isJson ? JSON.stringify(body) : body;
  return [
    { description: 'no body', body: undefined },
    { description: 'a truncated body', body: bytes.slice(0, bytes.length / 2) },
    { description: 'a body of 300 kB', body: `"${'a'.repeat(300_000)}"` },
    { description: 'another content type', contentType: 'text/plain', body: bytes },
    { description: 'a false content encoding', headers: { 'Content-Encoding': 'gzip' } },
    ...(isJson ? listFieldChanges(body) : []),
  ];
}

function listParameterChanges(request, { name, in: location }) {
  const { field, values } = MALFORMED_PARAMETERS[location];
  return [...values, ...(name === 'cursor' ? MALFORMED_CURSORS : [])].map((value) => ({
    description: `${field}.${name}: ${JSON.stringify(value).slice(0, 40)}`,
    [field]: { ...request[field], [name]: value },
  }));
}

/** Returns copies of the valid `request`, each with one malformed part and its `description`. */
export function listMalformedRequests(request, parameters) {
  return [
    ...parameters.flatMap((parameter) => listParameterChanges(request, parameter)),
    ...listBodyChanges(request.body),
  ].map((change) => ({ ...request, ...change }));
}
