import { fireEvent, screen } from '@testing-library/react-native';
import { buildGroup, buildPoll } from '../../../test/factories/groups';
import { buildUser } from '../../../test/factories/users';
import { buildErrorReply } from '../../../test/fakeApi';
import { pressButton, pressControl } from '../../../test/pressButton';
import { advanceTime } from '../../../test/renderApp';
import { renderGroup } from '../../../test/renderGroup';

function renderPoll(pollFields, options) {
  return renderGroup({
    tab: 'polls',
    group: buildGroup({ polls: [buildPoll(pollFields)] }),
    ...options,
  });
}

async function postPoll(options) {
  const services = await renderGroup({ path: 'groups/group-1/polls/new' });
  await pressButton('Add an option');
  fireEvent.changeText(screen.getByLabelText('Question'), 'Which ball?');
  options.forEach((label, index) =>
    fireEvent.changeText(screen.getByLabelText(`Option ${index + 1}`), label),
  );
  await pressButton('Post poll');
  return services;
}

test('a changed vote moves before the server answers', async () => {
  await renderPoll({ votes: [{ userId: 'user-rohan', optionIndex: 0 }] });

  await pressControl('radio', 'Leather, 0 votes');

  expect(screen.getByRole('radio', { name: 'Leather, 1 vote' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Tennis ball, 0 votes' })).not.toBeChecked();
});

describe('a vote that arrives after the poll has closed', () => {
  async function openRefusedVote() {
    const routes = { 'PUT /groups/group-1/polls/poll-1/vote': buildErrorReply(409, 'poll_closed') };
    await renderPoll({}, { routes });
    await pressControl('radio', 'Leather, 0 votes');
    await pressButton(/1 change didn’t save/);
  }

  test('shows its reason', async () => {
    await openRefusedVote();

    expect(screen.getByRole('alert')).toHaveTextContent(
      'The poll closed before your vote arrived.',
    );
  });

  test('has no Retry button', async () => {
    await openRefusedVote();

    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  test('closes the sync sheet when it is discarded', async () => {
    await openRefusedVote();

    await pressButton('Discard');

    expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
  });
});

test('a poll on screen closes at its closing time', async () => {
  jest.setSystemTime(new Date(2027, 4, 1, 10, 0, 55));
  await renderPoll({ closesAt: new Date(2027, 4, 1, 10, 1).toISOString() });

  await advanceTime(5000);

  expect(screen.getByText('Nobody voted')).toBeOnTheScreen();
});

test('a poll past its closing time shows a tie', async () => {
  await renderPoll({
    closesAt: '2027-04-02T00:00:00.000Z',
    votes: [
      { userId: 'user-arjun', optionIndex: 0 },
      { userId: 'user-imran', optionIndex: 1 },
    ],
  });

  expect(await screen.findByText('Tied: Tennis ball, Leather')).toBeOnTheScreen();
});

test('a user who is not on the roster cannot vote', async () => {
  await renderPoll({}, { user: buildUser({ id: 'user-visitor' }) });

  expect(await screen.findByRole('radio', { name: 'Leather, 0 votes' })).toBeDisabled();
});

test('a blank option is dropped from a new poll', async () => {
  const { api } = await postPoll([' Tennis', ' ', 'Leather']);

  expect(api.listRequests('POST /groups/group-1/polls')[0].body.options).toEqual([
    'Tennis',
    'Leather',
  ]);
});

test.each([
  [['Leather'], 'Give at least 2 options.'],
  [['Leather', 'leather '], 'You already have this option.'],
])('the options %j show a message beside the field', async (options, expectedMessage) => {
  await postPoll(options);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('a duplicate’s message clears when the other option is edited', async () => {
  await postPoll(['Leather', 'Leather']);

  fireEvent.changeText(screen.getByLabelText('Option 1'), 'Tennis');
  await advanceTime();

  expect(screen.queryByRole('alert')).toBeNull();
});
