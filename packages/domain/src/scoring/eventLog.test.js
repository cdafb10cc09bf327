import { resolveEvents } from './eventLog.js';

const SINGLE = { id: 'single', type: 'delivery', payload: { runs: 1 } };
const FOUR = { id: 'four', type: 'delivery', payload: { runs: 4 } };

function buildAmendment(id, runs) {
  return { id, type: 'amend', payload: { eventId: 'single', replacement: { runs } } };
}

function buildVoid(eventIds) {
  return { id: 'void', type: 'void', payload: { eventIds } };
}

test('a void removes the events that it names', () => {
  expect(resolveEvents([SINGLE, FOUR, buildVoid(['single'])])).toEqual([FOUR]);
});

test('an amendment replaces the payload and keeps the order', () => {
  const events = resolveEvents([SINGLE, FOUR, buildAmendment('first', 2)]);

  expect(events).toEqual([{ ...SINGLE, payload: { runs: 2 } }, FOUR]);
});

test('the last amendment of an event applies', () => {
  const events = resolveEvents([SINGLE, buildAmendment('first', 2), buildAmendment('second', 3)]);

  expect(events[0].payload).toEqual({ runs: 3 });
});

test('voiding an amendment restores the previous payload', () => {
  expect(resolveEvents([SINGLE, buildAmendment('first', 2), buildVoid(['first'])])).toEqual([
    SINGLE,
  ]);
});
