import { render, screen } from '@testing-library/react-native';
import { ThemeProvider } from '../../../../theme';
import { ViewerRankCard } from './ViewerRankCard';

const ENTRIES = Array.from({ length: 12 }, (_, index) => ({
  membershipId: `player-${index + 1}`,
  rank: index + 1,
  value: 100 - index,
}));

function renderCard(viewerId) {
  const viewer = { id: viewerId, name: 'Rohan Kulkarni', isCurrentUser: true };
  render(
    <ThemeProvider scheme="dark">
      <ViewerRankCard entries={ENTRIES} viewer={viewer} />
    </ThemeProvider>,
  );
}

test('a viewer below the top ten sees their rank', () => {
  renderCard('player-11');

  expect(screen.getByText('11')).toBeOnTheScreen();
});

test('a viewer in the top ten is not repeated', () => {
  renderCard('player-10');

  expect(screen.queryByText('You')).toBeNull();
});
