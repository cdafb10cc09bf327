import { fireEvent, screen } from '@testing-library/react-native';
import { buildRaid, PERIOD_STARTED } from '../../../packages/domain/test/timedFactories';
import { buildMatchReply } from '../../../test/factories/matches';
import { pressButton, pressControl } from '../../../test/pressButton';
import { renderMatch, SCORECARD_PATH } from '../../../test/renderMatch';

function renderKabaddi(entries, options) {
  return renderMatch(buildMatchReply({ sport: 'kabaddi', entries }), options);
}

test('the Bonus switch scores with the raid and then resets', async () => {
  await renderKabaddi([PERIOD_STARTED]);

  await pressControl('switch', 'Bonus');
  await pressButton('Empty No touch');

  expect(screen.getByLabelText('Chargers 1, Strikers 0')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Bonus' })).not.toBeChecked();
});

test('a key for more touches than defenders is disabled', async () => {
  await renderKabaddi([PERIOD_STARTED]);

  expect(await screen.findByRole('button', { name: '2 touches' })).toBeDisabled();
});

test('the menu gives a raid to the other team', async () => {
  await renderKabaddi([PERIOD_STARTED]);

  await pressButton('Match options');
  await pressButton(/Give this raid to Strikers/);

  expect(screen.getByLabelText('Strikers raiding, 1 on the mat')).toBeOnTheScreen();
});

test('a tackle is credited to a defender afterwards', async () => {
  await renderKabaddi([PERIOD_STARTED, buildRaid('A', { isRaiderOut: true, clock: '3' })]);

  await pressButton('Who tackled?');
  await pressControl('radio', 'Arjun Nair');

  expect(await screen.findByRole('button', { name: "Tackle by Arjun, 3'" })).toBeOnTheScreen();
});

test('the score of an entered result can be edited', async () => {
  const totals = [
    { team: 'A', points: 33 },
    { team: 'B', points: 28 },
  ];
  await renderKabaddi([{ type: 'result_entered', payload: { totals } }], { path: SCORECARD_PATH });
  await pressButton('Match options');
  await pressButton(/Edit the score/);

  fireEvent.changeText(screen.getByLabelText('Strikers score'), ' 38 ');
  await pressButton('Save score');

  expect(await screen.findByText('Strikers won 38–33')).toBeOnTheScreen();
});
