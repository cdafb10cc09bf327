import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildScore,
  MATCH_ENDED,
  PERIOD_STARTED,
} from '../../../packages/domain/test/timedFactories';
import { buildMatchReply } from '../../../test/factories/matches';
import { buildUser } from '../../../test/factories/users';
import { pressButton, pressControl } from '../../../test/pressButton';
import { advanceTime } from '../../../test/renderApp';
import { renderMatch, SCORECARD_PATH } from '../../../test/renderMatch';

const MEMBER_SCORECARD = { path: SCORECARD_PATH, user: buildUser({ id: 'user-imran' }) };
const ROHAN_GOAL = buildScore('A', { scorerId: 'rohan', clock: '6' });

function renderFootball(entries, options) {
  return renderMatch(buildMatchReply({ sport: 'football', entries }), options);
}

function renderResultForm(sport) {
  const reply = buildMatchReply({ sport, entries: [MATCH_ENDED] });
  return renderMatch(reply, { path: 'games/game-1/new-match?mode=result' });
}

describe('the scorer', () => {
  test('the clock catches up with time spent in the background', async () => {
    await renderFootball([]);
    await pressButton('Start 1st half');

    jest.setSystemTime(Date.now() + 26 * 60_000);
    await advanceTime(500);

    expect(screen.getByRole('timer')).toHaveTextContent('26:00');
    expect(screen.getByText('Time’s up')).toBeOnTheScreen();
  });

  test('a goal counts when its scorer sheet is skipped', async () => {
    await renderFootball([PERIOD_STARTED]);

    await pressButton('+ Goal Strikers');
    await pressButton('Skip');

    expect(screen.getByLabelText('Chargers 0, Strikers 1')).toBeOnTheScreen();
  });

  test('undoing a goal leaves the clock paused', async () => {
    await renderFootball([PERIOD_STARTED, ROHAN_GOAL]);

    await pressButton('Pause the clock');
    await pressButton('Undo');

    expect(screen.getByLabelText('Chargers 0, Strikers 0')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Resume the clock' })).toBeOnTheScreen();
  });

  test('an unreadable minute is explained', async () => {
    await renderFootball([PERIOD_STARTED, ROHAN_GOAL]);
    await pressButton("Goal by Rohan, 6'");

    fireEvent.changeText(screen.getByLabelText('Minute'), '6.5');
    await pressButton('Save goal');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Enter a minute from 1, like 12, or 45+2 for added time.',
    );
  });
});

describe('the scorecard of a member', () => {
  test('has no editing control', async () => {
    await renderFootball([PERIOD_STARTED, ROHAN_GOAL, MATCH_ENDED], MEMBER_SCORECARD);

    expect(await screen.findByLabelText("Goal by Rohan, 6'")).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /goal/i })).toBeNull();
  });

  test('has no timeline or table for a score without details', async () => {
    await renderFootball([buildScore('A'), { type: 'result_entered' }], MEMBER_SCORECARD);

    expect(await screen.findByLabelText('Chargers 1, Strikers 0')).toBeOnTheScreen();
    expect(screen.queryByText(/Timeline|Goals/)).toBeNull();
  });
});

describe('entering a result', () => {
  test.each([
    ['Chargers score', '-4', 'A score can’t be below 0.'],
    ['Arjun Nair’s points', 'ten', 'Enter a score as a whole number, like 24.'],
    ['Arjun Nair’s points', '12', 'Strikers scored 0, but their players add up to 12 points.'],
  ])('%s typed as %j is refused', async (label, text, expected) => {
    await renderResultForm('basketball');

    fireEvent.changeText(await screen.findByLabelText(label), text);
    await pressButton(/^Save/);

    expect(screen.getByRole('alert')).toHaveTextContent(expected);
  });

  test('a level shoot-out is refused', async () => {
    await renderResultForm('football');

    await pressControl('switch', 'Decided on penalties');
    await pressButton('Save with the shoot-out');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'A shoot-out can’t end level. One side has to score more.',
    );
  });
});

test('changing the teams of an entered result asks first', async () => {
  await renderResultForm('football');
  await pressButton('Increase Chargers goals');

  await pressButton('Teams');

  expect(screen.getByText('Change the teams?')).toBeOnTheScreen();
});
