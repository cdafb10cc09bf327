import { useState } from 'react';

/** Returns `[fields, changeFields]`, where `changeFields(changes)` merges into the current fields. */
export function useFields(initialFields) {
  const [fields, setFields] = useState(initialFields);
  return [fields, (changes) => setFields((current) => ({ ...current, ...changes }))];
}
