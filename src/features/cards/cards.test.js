import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { buildScore, MATCH_ENDED } from '../../../packages/domain/test/timedFactories';
import { buildMatchReply } from '../../../test/factories/matches';
import { buildUser } from '../../../test/factories/users';
import { pressButton, pressControl } from '../../../test/pressButton';
import { renderMatch, SCORECARD_PATH } from '../../../test/renderMatch';

const DATA_URI = 'data:image/png;base64,AQID';
const ARJUN = buildUser({ id: 'user-arjun' });

/** Opens the card of a football match that Arjun's goal won. `options` go to renderApp. */
function renderCard({ playerOfMatchId = 'arjun', post = null, ...options } = {}) {
  const entries = [buildScore('B', { scorerId: 'arjun', clock: '6' }), MATCH_ENDED];
  const reply = buildMatchReply({ sport: 'football', entries });
  Object.assign(reply.game.matches[0], { playerOfMatchId, post });
  return renderMatch(reply, {
    path: `${SCORECARD_PATH}/card`,
    gallery: { saveImage: jest.fn().mockResolvedValue() },
    viewCapture: {
      captureDataUri: async () => DATA_URI,
      captureFile: async () => 'file:///card.png',
      releaseFile: jest.fn(),
    },
    ...options,
  });
}

describe('the scorecard', () => {
  const SCORECARD = { path: SCORECARD_PATH, playerOfMatchId: null };

  test('a pick opens that player’s card while the server is unreachable', async () => {
    await renderCard(SCORECARD);

    await pressButton('Pick Player of the Match');
    await pressControl('radio', 'Arjun Nair, Strikers · 1 goal');

    expect(
      screen.getByLabelText(
        'Match card. Player of the Match: Arjun Nair, 1 goal. Strikers won 1–0.',
      ),
    ).toBeOnTheScreen();
  });

  test('a member cannot pick', async () => {
    await renderCard({ ...SCORECARD, user: ARJUN });

    await screen.findByRole('button', { name: 'Share scorecard' });

    expect(screen.queryByText('Pick Player of the Match')).toBeNull();
  });

  test('Post to group shares it without a card', async () => {
    const { api } = await renderCard(SCORECARD);

    await pressButton('Share scorecard');
    await pressButton(/^Post to group/);

    expect(api.listRequests('PUT /matches/match-1/post')[0].body).toEqual({});
  });
});

describe('a correction after the card is posted', () => {
  async function removeGoal() {
    const card = { mediaId: 'media-1', url: '/media/media-1.jpg', summary: '1 goal' };
    await renderCard({ path: SCORECARD_PATH, post: { authorId: 'rohan', card } });
    await pressButton(/^Goal by Arjun/);
    await pressButton('Remove');
  }

  test('shows a toast about the card', async () => {
    await removeGoal();

    expect(screen.getByText('The old card is down. Post a new one.')).toBeOnTheScreen();
  });

  test('replaces the card with the scorecard while the server is unreachable', async () => {
    await removeGoal();

    await pressButton('Match options');
    await pressButton(/^Open game/);

    expect(screen.getByText('You shared the scorecard')).toBeOnTheScreen();
  });
});

describe('the card', () => {
  test('Share on WhatsApp shares the image with a message', async () => {
    const { device } = await renderCard();

    await pressButton('Share on WhatsApp');

    expect(device.sharedItems).toMatchObject([
      { dataUri: DATA_URI, message: 'Player of the Match: Arjun Nair, 1 goal. Strikers won 1–0.' },
    ]);
  });

  test('Save writes the captured file to the gallery and releases it', async () => {
    const { gallery, viewCapture } = await renderCard();

    await pressButton('Save');

    expect(gallery.saveImage).toHaveBeenCalledWith('file:///card.png');
    expect(viewCapture.releaseFile).toHaveBeenCalledWith('file:///card.png');
  });

  test('a failed save shows a toast', async () => {
    await renderCard({ gallery: { saveImage: jest.fn().mockRejectedValue(new Error('ENOSPC')) } });

    await pressButton('Save');

    expect(screen.getByText(/^Couldn’t save the card/)).toBeOnTheScreen();
  });

  test('a denied permission disables Save and offers Settings', async () => {
    const { device } = await renderCard({ device: { permissions: { gallery: false } } });

    await pressButton('Save');
    await pressButton(/Open Settings/);

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(device.openedUrls).toEqual(['app-settings:']);
  });

  test('access granted in Settings enables Save again', async () => {
    const { device } = await renderCard({ device: { permissions: { gallery: false } } });
    await pressButton('Save');
    const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

    device.permissions.gallery = true;
    await act(() => handleAppStateChange('active'));

    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });

  test('Share and Save work after a failed upload', async () => {
    const { device, gallery } = await renderCard();
    await pressButton('Post to group');

    await pressButton('Instagram');
    await pressButton('Save');

    expect(screen.getByText('Couldn’t post.')).toBeOnTheScreen();
    expect(device.sharedItems).toHaveLength(1);
    expect(gallery.saveImage).toHaveBeenCalledTimes(1);
  });

  test('Retry post uploads the image’s bytes and posts the returned id', async () => {
    const { api } = await renderCard();
    await pressButton('Post to group');
    api.routes['POST /media'] = { id: 'media-1', url: '/media/media-1.jpg' };

    await pressButton('Retry post');

    expect([...new Uint8Array(api.listRequests('POST /media')[1].body)]).toEqual([1, 2, 3]);
    expect(api.listRequests('PUT /matches/match-1/post')[0].body).toEqual({ mediaId: 'media-1' });
  });

  test('a reader without a membership can neither post it nor change the player', async () => {
    await renderCard({ user: buildUser({ id: 'user-visitor' }) });

    await screen.findByRole('button', { name: 'Save' });

    expect(screen.queryByText(/Post to group|Change player/)).toBeNull();
  });
});
