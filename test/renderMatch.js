import { buildGroup } from './factories/groups';
import { renderApp } from './renderApp';

export const SCORECARD_PATH = 'games/game-1/matches/match-1';

/** Starts the app at the live screen of `reply`, from buildMatchReply. `options` go to renderApp. */
export function renderMatch(reply, options) {
  return renderApp({
    path: `${SCORECARD_PATH}/live`,
    routes: {
      'GET /groups/group-1': { group: buildGroup() },
      'GET /games/game-1': { game: reply.game },
      'GET /matches/match-1/events': reply,
    },
    ...options,
  });
}
