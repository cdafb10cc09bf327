import { playCricket, voidEvents } from '../../../test/cricketFactories.js';
import { getMatchOutcome, reduceMatch } from '../matchState.js';
import { listUndoEventIds } from '../undo.js';
import { buildDeliveryCorrection, buildEntryRemoval } from './corrections.js';
import { editDelivery } from './deliveryEditing.js';
import { getCricketPhase, listYetToBatIds } from './progress.js';
import { proposeDelivery } from './proposals.js';
import { findDeliveryEditViolation } from './violations.js';

const BOWLED = { wicketType: 'bowled' };
const ARRIVAL = { type: 'batters_changed', payload: { batterId: 'a2', nonStrikerId: 'a3' } };
const ONE_OVER = { rules: { overCount: 1 } };

function getDeliveryEvent(events, index) {
  return events.filter((event) => event.type === 'delivery')[index];
}

function undoLastEvent(played) {
  return voidEvents(played, listUndoEventIds('cricket', played.events));
}

function amendDelivery({ match, events }, index, changes) {
  const event = getDeliveryEvent(events, index);
  const corrections = buildDeliveryCorrection(events, event, editDelivery(event.payload, changes));
  return reduceMatch(match, [...events, ...corrections]);
}

describe('undo', () => {
  test('of a wicket off an over’s last ball restores both batters and the bowler', () => {
    const state = undoLastEvent(playCricket([0, 0, 0, 0, 0, BOWLED, ARRIVAL]));

    expect(state.innings[0]).toMatchObject({
      elapsedBallCount: 5,
      strikerId: 'a1',
      nonStrikerId: 'a2',
      bowlerId: 'b1',
    });
    expect(listYetToBatIds(state, state.innings[0])).toEqual(['a3']);
  });
});

describe('a correction', () => {
  test('of a single to a two leaves later runs with their batter', () => {
    const state = amendDelivery(playCricket([1, 4]), 0, { runs: 2 });

    expect(state.innings[0].batting).toMatchObject({ a1: { runs: 2 }, a2: { runs: 4 } });
  });

  test('after the match changes the result', () => {
    const played = playCricket([2, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 4], ONE_OVER);

    const state = amendDelivery(played, 0, { runs: 6 });

    expect(getMatchOutcome(state)).toEqual({ winner: 'A', marginText: 'by 2 runs' });
  });

  test('that removes a ball of a finished over does not move the current over', () => {
    const played = playCricket([4, 0, 0, 0, 0, 0, 0, 0]);

    const state = voidEvents(played, [getDeliveryEvent(played.events, 0).id]);

    expect(state.innings[0]).toMatchObject({ runs: 0, bowling: { b1: { legalBallCount: 5 } } });
    expect(proposeDelivery(state)).toMatchObject({ over: 1, ball: 3, bowlerId: 'b2' });
  });

  test('that removes a ball of the current over has it bowled again', () => {
    const played = playCricket([4, 0, 0]);

    const state = voidEvents(played, [getDeliveryEvent(played.events, 0).id]);

    expect(proposeDelivery(state)).toMatchObject({ over: 0, ball: 3 });
  });

  test('that dismisses a batter at the crease asks for the next batter', () => {
    expect(getCricketPhase(amendDelivery(playCricket([0, 0]), 0, BOWLED))).toBe('batter');
  });

  test('that cancels the latest wicket returns its batter to the crease', () => {
    const state = amendDelivery(playCricket([BOWLED, ARRIVAL]), 0, { wicketType: undefined });

    expect(state.innings[0]).toMatchObject({ strikerId: 'a1', nonStrikerId: 'a2' });
  });

  test('that removes the latest wicket returns its batter to the crease', () => {
    const { match, events } = playCricket([BOWLED, ARRIVAL]);
    const removal = buildEntryRemoval(events, getDeliveryEvent(events, 0));

    const state = reduceMatch(match, [...events, removal]);

    expect(state.innings[0]).toMatchObject({ strikerId: 'a1', nonStrikerId: 'a2' });
  });

  test('cannot dismiss a batter twice', () => {
    const { state } = playCricket([0, BOWLED]);
    const [entry] = state.innings[0].currentOver.entries;

    expect(findDeliveryEditViolation(state, entry, editDelivery(entry.payload, BOWLED))).toBe(
      'That batter is out on another ball. Change that ball first.',
    );
  });
});
