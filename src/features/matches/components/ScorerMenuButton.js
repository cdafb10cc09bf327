import { useNavigation } from '@react-navigation/native';
import { formatFixture } from '@toli/domain';
import { AppBarButton, MenuSheet, useSheet } from '../../../components';
import { openScorecard } from '../matchNavigation';
import { useCaptainMenuItems } from '../useCaptainMenuItems';
import { useMatchSharing } from '../useMatchSharing';
import { EndMatchSheet } from './EndMatchSheet';
import { HandOverSheet } from './HandOverSheet';
import { LatePlayerSheet } from './LatePlayerSheet';

export function ScorerMenuButton({ session, sportItems }) {
  const { game, match, canScore } = session;
  const navigation = useNavigation();
  const { openSheet } = useSheet();
  const { shareScorecard } = useMatchSharing(session);
  const captainItems = useCaptainMenuItems(session);

  const scorecardItem = {
    icon: 'scoreboard-outline',
    title: 'Scorecard',
    onPress: () => openScorecard(navigation, game.id, match.id),
  };
  const scorerItems = [
    ...sportItems,
    {
      icon: 'account-plus-outline',
      title: 'Add a late player',
      onPress: () => openSheet(<LatePlayerSheet session={session} />),
    },
    {
      icon: 'account-arrow-right-outline',
      title: 'Hand over scoring',
      onPress: () => openSheet(<HandOverSheet session={session} />),
    },
    {
      icon: 'flag-checkered',
      title: 'End match',
      onPress: () => openSheet(<EndMatchSheet session={session} />),
    },
  ];
  const viewerItems = [
    { icon: 'share-variant-outline', title: 'Share score', onPress: shareScorecard },
  ];
  const items = [scorecardItem, ...(canScore ? scorerItems : viewerItems), ...captainItems];

  return (
    <AppBarButton
      icon="dots-vertical"
      label="Match options"
      onPress={() =>
        openSheet(<MenuSheet title="Match options" caption={formatFixture(match)} items={items} />)
      }
    />
  );
}
