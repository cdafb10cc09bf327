import { buildErrorReply } from '../../../test/fakeApi';
import { startSession } from '../../../test/startSession';
import { enqueueWrite } from '../../sync/enqueueWrite';
import { resendAsBonusGame } from './refusedWrites';

test('resendAsBonusGame queues the game’s refused payments after the game', async () => {
  const routes = {
    'POST /groups/group-1/games': buildErrorReply(403, 'plan_limit_reached'),
    'POST /payments': buildErrorReply(404, 'not_found'),
  };
  const { store } = await startSession({ routes });
  store.dispatch(enqueueWrite('createGame', { groupId: 'group-1', gameId: 'game-1', fields: {} }));
  store.dispatch(enqueueWrite('recordPayments', { gameIds: ['game-1'], entries: [] }));
  await jest.advanceTimersByTimeAsync(0);

  store.dispatch(resendAsBonusGame('game-1'));

  expect(store.getState().queue).toMatchObject([
    { type: 'createGame', error: null },
    { type: 'recordPayments', error: null },
  ]);
});
