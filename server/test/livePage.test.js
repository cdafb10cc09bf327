import { describe, expect, test } from 'vitest';
import { buildCricketEntries } from '../../packages/domain/test/cricketFactories.js';
import { createMember } from './factories/groups.js';
import { createLivePath, postEvents } from './factories/matches.js';
import { buildGoal, createSampleMatch, END_BY_SCORE } from './factories/sampleMatch.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();

async function fetchPage({ captain, match }) {
  return server.anonymous.get(await createLivePath(captain, match));
}

describe('the link', () => {
  test('a new match has no link', async () => {
    const { match } = await createSampleMatch(server);

    expect(match.hasLiveLink).toBe(false);
  });

  test('sharing twice gives one link with a 128-bit token', async () => {
    const { captain, match } = await createSampleMatch(server);
    const path = await createLivePath(captain, match);

    expect(await createLivePath(captain, match)).toBe(path);
    expect(path).toMatch(/^\/live\/[\w-]{22}$/);
  });

  test.each(['put', 'delete'])('%s by a member gets captain_required', async (method) => {
    const { group, match } = await createSampleMatch(server);
    const member = await createMember(server, group);

    const { body } = await member[method](`/matches/${match.id}/live-link`);

    expect(body.code).toBe('captain_required');
  });

  test('a revoked link gets status 404, also after a new link is shared', async () => {
    const { captain, match } = await createSampleMatch(server);
    const path = await createLivePath(captain, match);
    await captain.delete(`/matches/${match.id}/live-link`).expect(200);
    await createLivePath(captain, match);

    const { status } = await server.anonymous.get(path);

    expect(status).toBe(404);
  });

  test('a malformed token gets the missing page', async () => {
    const { text } = await server.anonymous.get('/live/%00');

    expect(text).toContain('This link no longer works');
  });
});

describe('the page', () => {
  test('it is noindex', async () => {
    const { headers } = await fetchPage(await createSampleMatch(server));

    expect(headers['x-robots-tag']).toBe('noindex');
  });

  test('it has no email address and no player outside the match', async () => {
    const day = await createSampleMatch(server);
    await postEvents(day.captain, day.match, [buildGoal('A', day.captain.membershipId)]);

    const { text } = await fetchPage(day);

    expect(text).toContain('Rohan Kulkarni');
    expect(text).not.toMatch(/@example\.com|Imran/);
  });

  test('markup in a team name is escaped', async () => {
    const { text } = await fetchPage(await createSampleMatch(server, { teamA: '<i>Utd</i>' }));

    expect(text).toContain('&lt;i&gt;Utd&lt;/i&gt;');
    expect(text).not.toContain('<i>');
  });

  test.each([
    ['football', buildGoal('A'), '1–0'],
    [
      'kabaddi',
      { type: 'raid', payload: { team: 'A', kind: 'raid', points: 0, hasBonus: true } },
      '1–0',
    ],
    ['badminton', { type: 'rally', payload: { team: 'B' } }, 'Misal Kings to serve'],
    ['tennis', { type: 'rally', payload: { team: 'A' } }, '15–0 in this game'],
  ])('it shows a live %s match', async (sport, entry, expectedText) => {
    const day = await createSampleMatch(server, { sport });
    await postEvents(day.captain, day.match, [entry]);

    expect((await fetchPage(day)).text).toContain(expectedText);
  });

  test('it shows the equation of a cricket chase', async () => {
    const day = await createSampleMatch(server, { sport: 'cricket', rulesJson: { overCount: 1 } });
    await postEvents(
      day.captain,
      day.match,
      buildCricketEntries(day.match, [4, 6, { wicketType: 'bowled' }, 2]),
    );

    expect((await fetchPage(day)).text).toContain('Need 9 off 5');
  });

  test.each([
    ['cricket', 'No result'],
    ['hockey', 'Match drawn'],
    ['kabaddi', 'Match tied'],
    ['volleyball', 'Match drawn'],
  ])('it shows the result of a %s match that ended without play', async (sport, expectedText) => {
    const day = await createSampleMatch(server, { sport });
    await postEvents(day.captain, day.match, [END_BY_SCORE]);

    expect((await fetchPage(day)).text).toContain(expectedText);
  });
});
