import { useNavigation } from '@react-navigation/native';
import { formatFixture, listOpenTeams } from '@toli/domain';
import { AppBarButton, Button, MenuSheet, Row, useLiveSheet, useSheet } from '../../../components';
import { buildGameMenuItem, openScorecard } from '../matchNavigation';
import { useCaptainMenuItems } from '../useCaptainMenuItems';
import { useMatchSharing } from '../useMatchSharing';
import { EndMatchSheet } from './EndMatchSheet';
import { HandOverSheet } from './HandOverSheet';
import { LatePlayerSheet } from './LatePlayerSheet';

export function ScorerMenuButton({ session, sportItems }) {
  const { game, match, state, canScore } = session;
  const navigation = useNavigation();
  const { closeSheet } = useSheet();
  const { shareScorecard } = useMatchSharing(session);
  const captainItems = useCaptainMenuItems(session);

  const scorerItems = [
    ...sportItems,
    listOpenTeams(state.players, match.sport).length > 0 && {
      icon: 'account-plus-outline',
      title: 'Add a late player',
      onPress: () => session.openSheet(LatePlayerSheet),
    },
    {
      icon: 'account-arrow-right-outline',
      title: 'Hand over scoring',
      onPress: () => session.openSheet(HandOverSheet),
    },
  ];
  const viewerItems = [
    { icon: 'share-variant-outline', title: 'Share score', onPress: shareScorecard },
  ];

  function handleScorecardPress() {
    closeSheet();
    openScorecard(navigation, game.id, match.id);
  }

  // The two most used actions are pinned, because a sport's list can be longer than the screen.
  const openMenu = useLiveSheet(() => (
    <MenuSheet
      title="Match options"
      caption={formatFixture(match)}
      items={[
        ...(canScore ? scorerItems : viewerItems),
        buildGameMenuItem(navigation, game.id),
        ...captainItems,
      ]}
      footer={
        <Row>
          <Button
            label="Scorecard"
            icon="scoreboard-outline"
            variant="secondary"
            isFlexible
            onPress={handleScorecardPress}
          />
          {canScore && (
            <Button
              label="End match"
              icon="flag-checkered"
              variant="inverse"
              isFlexible
              onPress={() => session.openSheet(EndMatchSheet)}
            />
          )}
        </Row>
      }
    />
  ));

  return <AppBarButton icon="dots-vertical" label="Match options" onPress={openMenu} />;
}
