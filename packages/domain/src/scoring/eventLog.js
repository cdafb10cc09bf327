/** The format version that new events carry. */
export const EVENT_VERSION = 1;

/** Keeps a whole log below Android's limit of 2 MB for one storage row. */
export const MAX_EVENT_COUNT = 3000;

export function isCorrection(event) {
  return event.type === 'amend' || event.type === 'void';
}

/**
 * Returns `events` with the corrections applied and removed.
 * `void` removes `payload.eventIds`. `amend` replaces the payload of `payload.eventId` with
 * `payload.replacement`; the last amendment that is not itself voided applies.
 */
export function resolveEvents(events) {
  const voidedIds = new Set(
    events.filter((event) => event.type === 'void').flatMap((event) => event.payload.eventIds),
  );
  const remainingEvents = events.filter((event) => !voidedIds.has(event.id));
  const replacementsById = new Map(
    remainingEvents
      .filter((event) => event.type === 'amend')
      .map((event) => [event.payload.eventId, event.payload.replacement]),
  );
  return remainingEvents
    .filter((event) => !isCorrection(event))
    .map((event) =>
      replacementsById.has(event.id)
        ? { ...event, payload: replacementsById.get(event.id) }
        : event,
    );
}
