import { pickChangedFields } from '../../utils/changedFields';

/** Returns the `changes` of an `updateGame` write. The API requires a new collector's UPI ID. */
export function pickGameChanges(initialFields, fields) {
  const changes = pickChangedFields(initialFields, fields);
  return changes.collectorId ? { ...changes, collectorUpiId: fields.collectorUpiId } : changes;
}
