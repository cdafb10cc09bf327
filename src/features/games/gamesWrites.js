import { applyAttendance, applyRsvp, getIndiaFields } from '@toli/domain';
import { UNSENT_VERSION } from '../../sync/documentVersion';
import { formatDay } from '../../utils/dates';

function buildSeries({ startsAt }) {
  return { weekday: getIndiaFields(startsAt).weekday, isBlocked: false };
}

/** Returns a `describeWrite` whose title is `formatTitle(dayText, payload)`. */
function createDescriber(icon, formatTitle) {
  return (payload) => ({
    icon,
    title: formatTitle(formatDay(payload.startsAt), payload),
    caption: payload.groupName,
  });
}

function formatRsvpTitle(dayText, { response, playerName }) {
  const title = response === 'going' ? `Going on ${dayText}` : `Can’t make it on ${dayText}`;
  return playerName ? `${playerName}: ${title}` : title;
}

/** Every payload has `gameId`, and `startsAt` and `groupName` for the sync sheet. */
export const GAME_WRITES = {
  createGame: {
    buildRequest: ({ groupId, gameId, fields }) => ({
      method: 'POST',
      url: `/groups/${groupId}/games`,
      data: { id: gameId, ...fields },
    }),
    describeWrite: createDescriber('calendar-plus', (dayText) => `${dayText} game scheduled`),
    buildGame: ({ groupId, gameId, createdBy, fields: { isRepeating, ...fields } }) => ({
      id: gameId,
      version: UNSENT_VERSION,
      groupId,
      status: 'scheduled',
      isAttendanceSaved: false,
      createdBy,
      series: isRepeating ? buildSeries(fields) : null,
      rsvps: [],
      payments: [],
      matches: [],
      ...fields,
    }),
  },
  updateGame: {
    buildRequest: ({ gameId, changes }) => ({
      method: 'PATCH',
      url: `/games/${gameId}`,
      data: changes,
    }),
    describeWrite: createDescriber('calendar-edit', (dayText) => `${dayText} game changed`),
    applyToGame: (game, { changes }) => ({ ...game, ...changes }),
  },
  cancelGame: {
    buildRequest: ({ gameId }) => ({ method: 'POST', url: `/games/${gameId}/cancel` }),
    describeWrite: createDescriber('calendar-remove', (dayText) => `${dayText} game cancelled`),
    applyToGame: (game) => ({ ...game, status: 'cancelled' }),
  },
  finishGame: {
    buildRequest: ({ gameId }) => ({ method: 'POST', url: `/games/${gameId}/finish` }),
    describeWrite: createDescriber('flag-checkered', (dayText) => `${dayText} game finished`),
    applyToGame: (game) => ({ ...game, status: 'completed' }),
  },
  repeatGame: {
    buildRequest: ({ gameId }) => ({ method: 'PUT', url: `/games/${gameId}/series` }),
    describeWrite: createDescriber('repeat', (dayText) => `${dayText} game repeats weekly`),
    applyToGame: (game) => ({ ...game, series: buildSeries(game) }),
  },
  stopRepeating: {
    buildRequest: ({ gameId }) => ({ method: 'DELETE', url: `/games/${gameId}/series` }),
    describeWrite: createDescriber('repeat-off', () => 'Weekly game stopped'),
    applyToGame: (game) => ({ ...game, series: null }),
  },
  setRsvp: {
    buildRequest: ({ gameId, membershipId, response }) => ({
      method: 'PUT',
      url: `/games/${gameId}/rsvps/${membershipId}`,
      data: { response },
    }),
    describeWrite: createDescriber('calendar-check-outline', formatRsvpTitle),
    applyToGame: applyRsvp,
  },
  saveAttendance: {
    buildRequest: ({ gameId, attendeeIds }) => ({
      method: 'PUT',
      url: `/games/${gameId}/attendance`,
      data: { attendeeIds },
    }),
    describeWrite: createDescriber(
      'playlist-check',
      (dayText, { attendeeIds }) => `${attendeeIds.length} present on ${dayText}`,
    ),
    applyToGame: applyAttendance,
  },
};
