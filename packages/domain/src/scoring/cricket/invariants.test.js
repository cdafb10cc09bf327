import fc from 'fast-check';
import { findDefaultEvent, voidEvents } from '../../../test/cricketFactories.js';
import { buildMatch } from '../../../test/matchFactories.js';
import { sumField } from '../../collections.js';
import { applyMatchEvent, reduceMatch } from '../matchState.js';
import { listUndoEventIds } from '../undo.js';
import { listPossibleDismissals } from './delivery.js';
import { editDelivery } from './deliveryEditing.js';
import { getCurrentInnings, listBatters, listBowlers, listOvers, sumExtras } from './innings.js';
import { getCricketPhase } from './progress.js';
import { proposeDelivery } from './proposals.js';
import { findViolation } from './violations.js';

const PROPERTY_OPTIONS = { seed: 20270502, numRuns: 100 };
const PLAYERS = { A: ['a1', 'a2', 'a3', 'a4', 'shared'], B: ['b1', 'shared', 'b3', 'b4'] };

const rulesArbitrary = fc.record({
  overCount: fc.integer({ min: 1, max: 4 }),
  isRebowlEnabled: fc.boolean(),
  isLastManStanding: fc.boolean(),
  isFreeHitEnabled: fc.boolean(),
  maxOversPerBowler: fc.nat(2),
  retirementRuns: fc.constantFrom(0, 10),
  runsLostPerWicket: fc.constantFrom(0, 5),
});

const actionArbitrary = fc.record({
  kind: fc.constantFrom(...Array(12).fill('delivery'), 'wicket', 'wicket', 'retirement', 'penalty'),
  completedRuns: fc.nat(6),
  extraType: fc.constantFrom(...Array(6).fill('none'), 'wide', 'noball', 'bye', 'legbye'),
  byeType: fc.constantFrom('none', 'bye', 'legbye'),
  variantIndex: fc.nat(23),
});

function buildEntry(state, { kind, variantIndex, ...changes }) {
  const delivery = proposeDelivery(state, changes);
  if (kind === 'delivery') return { type: 'delivery', payload: delivery };
  if (kind === 'penalty') return { type: 'penalty_awarded', payload: { runs: 5 } };
  if (kind === 'retirement') {
    const payload = { batterId: delivery.batterId, isOut: variantIndex % 2 === 0 };
    return { type: 'batter_retired', payload };
  }
  const wicketTypes = listPossibleDismissals(delivery, getCurrentInnings(state).isFreeHit);
  const wicket = {
    wicketType: wicketTypes[variantIndex % wicketTypes.length],
    dismissedId: variantIndex % 3 === 0 ? delivery.nonStrikerId : delivery.batterId,
  };
  return { type: 'delivery', payload: editDelivery(delivery, wicket) };
}

/** Plays `actions` until the match ends. Each step has an event and the state before it. */
function playActions([rulesJson, actions]) {
  const match = buildMatch({ sport: 'cricket', rulesJson, players: PLAYERS });
  const steps = [];
  let state = reduceMatch(match, []);
  for (const action of actions) {
    if (getCricketPhase(state) === 'complete') break;
    const entry = findDefaultEvent(state) ?? buildEntry(state, action);
    const event = { id: `event-${steps.length}`, ...entry };
    steps.push({ event, previousState: state });
    state = applyMatchEvent(state, event);
  }
  return { match, steps, events: steps.map((step) => step.event), state };
}

const matchArbitrary = fc
  .tuple(rulesArbitrary, fc.array(actionArbitrary, { minLength: 1, maxLength: 90, size: 'max' }))
  .map(playActions);

/** Returns the innings' total as each table of the scorecard implies it. */
function listImpliedTotals(innings) {
  const { bye, legbye, penalty } = innings.extras;
  return [
    sumField(listBatters(innings), 'runs') + sumExtras(innings) - innings.deductedRuns,
    sumField(listBowlers(innings), 'runs') + bye + legbye + penalty - innings.deductedRuns,
    sumField(innings.partnerships, 'runs') + penalty - innings.deductedRuns,
    sumField(listOvers(innings), 'runs'),
  ];
}

test('batting, bowling, partnerships and overs each add up to the total', () => {
  const property = fc.property(matchArbitrary, ({ state }) => {
    for (const innings of state.innings) {
      expect(listImpliedTotals(innings)).toEqual(Array(4).fill(innings.runs));
    }
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('the totals still reconcile after any event is removed', () => {
  const property = fc.property(matchArbitrary, fc.nat(), (played, index) => {
    const state = voidEvents(played, [played.events[index % played.events.length].id]);
    for (const innings of state.innings) {
      expect(listImpliedTotals(innings)).toEqual(Array(4).fill(innings.runs));
    }
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('wickets equal dismissals, and bowlers’ balls equal the overs', () => {
  const property = fc.property(matchArbitrary, ({ state }) => {
    for (const innings of state.innings) {
      expect(listBatters(innings).filter((batter) => batter.dismissal)).toHaveLength(
        innings.wickets,
      );
      expect(sumField(listBowlers(innings), 'legalBallCount')).toBe(innings.elapsedBallCount);
    }
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('the rules accept every event that the engine proposes', () => {
  const property = fc.property(matchArbitrary, ({ steps }) => {
    expect(steps.flatMap((step) => findViolation(step.previousState, step.event) ?? [])).toEqual(
      [],
    );
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('undo restores the previous state exactly', () => {
  const property = fc.property(matchArbitrary, (played) => {
    const eventIds = listUndoEventIds('cricket', played.events);
    const undoneStep = played.steps.find((step) => step.event.id === eventIds[0]);

    expect(voidEvents(played, eventIds)).toEqual(undoneStep.previousState);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
