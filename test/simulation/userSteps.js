import { randomUUID } from 'node:crypto';
import { createSnapshotSelector, selectMatch } from '../../src/features/matches/matchSelectors';
import { enqueueEvents, enqueueMatch } from '../../src/features/matches/matchThunks';
import { selectInstallationId } from '../../src/store/settingsSlice';
import { enqueueWrite } from '../../src/sync/enqueueWrite';

// Each step queues a write and updates `records`, the expected data, which never reads the app's
// state. `choice` is the step's random integer.

function chooseRecord(records, fields, choice) {
  const candidates = filterRecords(records, fields);
  return candidates[choice % candidates.length];
}

function filterRecords(records, fields) {
  return records.filter((record) =>
    Object.entries(fields).every(([name, value]) => record[name] === value),
  );
}

function buildWriter({ app, records }, groupId) {
  const [captain] = filterRecords(records, { type: 'captain', groupId });
  const installationId = selectInstallationId(app.store.getState());
  return { membershipId: captain.id, installationId, isCaptain: true };
}

function enqueueGuest({ app, records }, groupId) {
  const id = randomUUID();
  app.store.dispatch(enqueueWrite('addGuest', { groupId, membershipId: id, guestName: 'Omkar' }));
  records.push({ type: 'guest', id, groupId });
}

function createGroup(simulation) {
  const { app, records, user } = simulation;
  const [groupId, membershipId] = [randomUUID(), randomUUID()];
  const fields = { name: 'Aundh Football', sport: 'football', upiId: 'asha@okbank' };
  app.store.dispatch(enqueueWrite('createGroup', { groupId, membershipId, fields, owner: user }));
  records.push({ type: 'group', id: groupId }, { type: 'captain', id: membershipId, groupId });
  enqueueGuest(simulation, groupId);
}

function addGuest(simulation, choice) {
  enqueueGuest(simulation, chooseRecord(simulation.records, { type: 'group' }, choice).id);
}

function createGame({ app, records }, choice) {
  const groupId = chooseRecord(records, { type: 'group' }, choice).id;
  const gameId = randomUUID();
  const startsAt = new Date().toISOString();
  const fields = { sport: 'football', venue: 'Aundh Turf', startsAt, totalCostPaise: 120000 };
  app.store.dispatch(enqueueWrite('createGame', { groupId, gameId, fields }));
  records.push({ type: 'game', id: gameId, groupId });
}

function toggleRsvp({ app, records }, choice) {
  const { id: gameId, groupId } = chooseRecord(records, { type: 'game' }, choice);
  const membershipId = chooseRecord(records, { type: 'guest', groupId }, choice).id;
  const key = { type: 'rsvp', id: `${gameId}:${membershipId}` };
  const [rsvp] = filterRecords(records, key);
  const response = rsvp?.response === 'going' ? 'not_going' : 'going';
  app.store.dispatch(enqueueWrite('setRsvp', { gameId, membershipId, response }));
  if (rsvp) rsvp.response = response;
  else records.push({ ...key, response });
}

function createMatch(simulation, choice) {
  const { app, records } = simulation;
  const { id: gameId, groupId } = chooseRecord(records, { type: 'game' }, choice);
  const writer = buildWriter(simulation, groupId);
  const fields = {
    id: randomUUID(),
    sport: 'football',
    teamA: 'Bibs',
    teamB: 'Shirts',
    players: [
      { membershipId: writer.membershipId, team: 'A' },
      { membershipId: chooseRecord(records, { type: 'guest', groupId }, choice).id, team: 'B' },
    ],
    rulesJson: {},
    enteredLive: true,
  };
  app.store.dispatch(enqueueMatch({ gameId, fields, writer }, []));
  const match = { type: 'match', id: fields.id, gameId, groupId, goalCount: 0 };
  records.push(match);
  enqueueEvent(simulation, match, { type: 'period_started' });
}

function enqueueEvent(simulation, { id: matchId, gameId, groupId }, entry) {
  const { app, records } = simulation;
  const state = app.store.getState();
  const target = {
    gameId,
    match: selectMatch(state, gameId, matchId),
    snapshot: createSnapshotSelector(gameId, matchId)(state),
    writer: buildWriter(simulation, groupId),
  };
  const { events, violation } = app.store.dispatch(enqueueEvents(target, [entry]));
  if (violation) throw new Error(`entry.type ${entry.type} has violation: ${violation}`);
  const seq = filterRecords(records, { type: 'event', matchId }).length + 1;
  records.push({ type: 'event', id: events[0].id, matchId, seq });
}

function recordGoal(simulation, choice) {
  const match = chooseRecord(simulation.records, { type: 'match' }, choice);
  const payload = { team: 'A', kind: 'goal', points: 1 };
  enqueueEvent(simulation, match, { type: 'score', payload });
  match.goalCount += 1;
}

function recordPayment({ app, records }, choice) {
  const { id: gameId, groupId } = chooseRecord(records, { type: 'game' }, choice);
  const membershipId = chooseRecord(records, { type: 'guest', groupId }, choice).id;
  const knownPayments = filterRecords(records, { gameId, membershipId, status: 'paid' });
  const payment = { id: randomUUID(), gameId, membershipId, amountPaise: 100 * (choice + 1) };
  app.store.dispatch(
    enqueueWrite('recordPayments', {
      gameIds: [gameId],
      transferId: randomUUID(),
      status: 'paid',
      entries: [{ ...payment, knownPaymentIds: knownPayments.map(({ id }) => id) }],
    }),
  );
  records.push({ type: 'payment', ...payment, status: 'paid' });
}

function undoPayment({ app, records }, choice) {
  const payment = chooseRecord(records, { type: 'payment', status: 'paid' }, choice);
  if (!payment) return;
  const { id, gameId } = payment;
  const payload = { gameIds: [gameId], action: 'undo', entries: [{ id, gameId }] };
  app.store.dispatch(enqueueWrite('reviewPayments', payload));
  payment.status = 'void';
}

export const USER_STEPS = {
  createGroup,
  addGuest,
  createGame,
  toggleRsvp,
  createMatch,
  recordGoal,
  recordPayment,
  undoPayment,
};
