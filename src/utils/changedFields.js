/** Returns the entries of `fields` that differ from `initialFields`. Values are compared as JSON. */
export function pickChangedFields(initialFields, fields) {
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(initialFields[name]),
    ),
  );
}
