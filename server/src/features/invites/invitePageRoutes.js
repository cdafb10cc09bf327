import {
  formatCount,
  formatIndiaDay,
  formatIndiaTime,
  getFirstName,
  parseInviteCode,
  SPORT_NAMES,
} from '@toli/domain';
import { Router } from 'express';
import { HOUR_MS } from '../../clock.js';
import { createRequestContext } from '../../http/handlers.js';
import { limitRate } from '../../http/rateLimit.js';
import { renderMissingPage, renderPage } from '../../pages/renderPage.js';
import * as queries from './invitesQueries.js';

const TEMPLATE_URL = new URL('./invitePage.eta', import.meta.url);

function buildPageData({ name, sport, ownerName, players, nextGame }, inviteCode) {
  return {
    title: `Join ${name}`,
    name,
    sport,
    inviteCode,
    summary: `${SPORT_NAMES[sport]} · ${formatCount(players.length, 'player')}`,
    ownerName: getFirstName(ownerName),
    nextGameTime:
      nextGame && `${formatIndiaDay(nextGame.startsAt)}, ${formatIndiaTime(nextGame.startsAt)}`,
  };
}

export const invitePageRouter = Router();

// The limit for an IP address allows for a whole group opening the link on one network.
invitePageRouter.get(
  '/invite/:code',
  limitRate({ name: 'invite_page', maxCount: 300, windowMs: HOUR_MS, getKey: ({ ip }) => ip }),
  async (request, response) => {
    const { database, now } = createRequestContext(request);
    const inviteCode = parseInviteCode(request.params.code);
    const group = inviteCode && (await queries.findGroupByCode(database, inviteCode, now));
    if (group) renderPage(response, TEMPLATE_URL, buildPageData(group, inviteCode));
    else renderMissingPage(response);
  },
);
