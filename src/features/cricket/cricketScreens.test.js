import { screen } from '@testing-library/react-native';
import { playCricket } from '../../../packages/domain/test/cricketFactories';
import { buildMatchReply } from '../../../test/factories/matches';
import { buildUser } from '../../../test/factories/users';
import { pressButton, pressControl } from '../../../test/pressButton';
import { renderMatch, SCORECARD_PATH } from '../../../test/renderMatch';

/** Rohan bats alone against Arjun. */
function renderCricket(steps, options) {
  const { events } = playCricket(steps, { players: { A: ['rohan'], B: ['arjun'] } });
  return renderMatch(buildMatchReply({ sport: 'cricket', entries: events }), options);
}

test('a four counts when its direction is skipped', async () => {
  const { device } = await renderCricket([0]);

  await pressButton('4 runs');
  await pressButton('Skip this ball');

  expect(screen.getByLabelText('4 for 0 after 0.2 overs')).toBeOnTheScreen();
  expect(device.hapticTypes).toEqual(['impactMedium']);
});

test('a bye that ends the over can still take more runs', async () => {
  await renderCricket([0, 0, 0, 0, 0]);

  await pressButton('Bye');
  await pressButton('Add 3 runs');

  expect(screen.getByLabelText('4 for 0 after 1.0 overs')).toBeOnTheScreen();
  expect(screen.getByText('Who bowls next?')).toBeOnTheScreen();
});

test('the last wicket opens the innings break', async () => {
  await renderCricket([6]);

  await pressButton('Wicket');
  await pressButton('Record wicket');

  expect(screen.getByText('Strikers need')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start the chase' })).toBeOnTheScreen();
});

test('pressing the selected fielder clears the selection', async () => {
  await renderCricket([0]);
  await pressButton('Wicket');
  await pressControl('radio', 'Caught');
  await pressControl('radio', 'Arjun Nair');

  await pressControl('radio', 'Arjun Nair');

  expect(screen.getByRole('radio', { name: 'Arjun Nair' })).not.toBeChecked();
});

test('the charts have text for screen readers', async () => {
  await renderCricket([{ runs: 4, angleDeg: 90 }, 0, 0, 0, 0, 0, 2], { path: SCORECARD_PATH });

  await pressControl('tab', 'Charts');

  expect(screen.getByLabelText('Wagon wheel, 1 shot')).toBeOnTheScreen();
  expect(screen.getByLabelText('Runs per over. Chargers: 4, 2')).toBeOnTheScreen();
});

test('a reader without a membership cannot correct a ball', async () => {
  await renderCricket([4], { path: SCORECARD_PATH, user: buildUser({ id: 'user-visitor' }) });

  await pressControl('tab', 'Ball by ball');

  expect(screen.getByText('Four to Rohan')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Four to Rohan/ })).not.toBeOnTheScreen();
});
