import { normalizeText } from '@toli/domain';
import { parseField } from '../../parseField.js';
import * as queries from './accountQueries.js';

export function getUser({ database, user }) {
  return queries.findUser(database, user.id);
}

export async function updateUser({ database, user }, fields) {
  await queries.updateDisplayName(
    database,
    user.id,
    parseField(fields, 'displayName', normalizeText),
  );
}
