/** Returns the ids of the changes of batter after `eventId`, unless a delivery has followed it. */
function listDependentEventIds(events, eventId) {
  const laterEvents = events.slice(events.findIndex((event) => event.id === eventId) + 1);
  if (laterEvents.some((event) => event.type === 'delivery')) return [];
  return laterEvents.filter((event) => event.type === 'batters_changed').map((event) => event.id);
}

/** Returns the event that removes the over entry `entry`, with a batter who has only just come in. */
export function buildEntryRemoval(events, entry) {
  const eventIds = [entry.id, ...listDependentEventIds(events, entry.id)];
  return { type: 'void', payload: { eventIds } };
}

/**
 * Returns the events that replace the delivery in `entry`. If that changes who is out, a batter who
 * has only just come in leaves again.
 */
export function buildDeliveryCorrection(events, entry, replacement) {
  const amendment = { type: 'amend', payload: { eventId: entry.id, replacement } };
  const isSameDismissal = replacement.dismissedId === entry.payload.dismissedId;
  const eventIds = isSameDismissal ? [] : listDependentEventIds(events, entry.id);
  return eventIds.length === 0 ? [amendment] : [amendment, { type: 'void', payload: { eventIds } }];
}
