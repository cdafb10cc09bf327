import { useNavigation } from '@react-navigation/native';
import { formatFixture } from '@toli/domain';
import {
  AppBar,
  AppBarButton,
  Button,
  IconButton,
  MenuSheet,
  Screen,
  ScreenFooter,
  useLiveSheet,
} from '../../../components';
import { formatDay } from '../../../utils/dates';
import { PlayerOfMatchFooter } from '../../cards/components/PlayerOfMatchFooter';
import { ShareScorecardSheet } from '../../cards/components/ShareScorecardSheet';
import { buildGameMenuItem, openScorer } from '../matchNavigation';
import { formatMatchTitle } from '../matchText';
import { useCaptainMenuItems } from '../useCaptainMenuItems';
import { useMatchSharing } from '../useMatchSharing';
import { TabbedBody } from './TabbedBody';

function ScorecardActions({ session, sportItems }) {
  const { game, match, roster, outcome, canUndo } = session;
  const navigation = useNavigation();

  const { shareScorecard } = useMatchSharing(session);
  const reopenItem = outcome &&
    canUndo && {
      icon: 'undo-variant',
      title: 'Open the scorer',
      caption: 'Undo the finish, or start the next match',
      onPress: () => openScorer(navigation, game.id, match.id),
    };
  const items = [
    ...sportItems,
    reopenItem,
    buildGameMenuItem(navigation, game.id),
    ...useCaptainMenuItems(session),
  ];

  const openMenu = useLiveSheet(() => (
    <MenuSheet title="Match options" caption={formatFixture(match)} items={items} />
  ));
  const openShareSheet = useLiveSheet(() => (
    <ShareScorecardSheet session={session} onSendMessage={shareScorecard} />
  ));

  function handleShare() {
    const canPost = outcome && roster.viewer && !match.post;
    if (canPost) openShareSheet();
    else shareScorecard();
  }

  return (
    <>
      <IconButton icon="share-variant-outline" label="Share scorecard" onPress={handleShare} />
      <AppBarButton icon="dots-vertical" label="Match options" onPress={openMenu} />
    </>
  );
}

/** The frame of every sport's scorecard. It shows `tabs` (see TabbedBody), or else `children`. */
export function ScorecardFrame({
  session,
  subtitle,
  tabs,
  menuItems = [],
  isScrollable,
  children,
}) {
  const { game, match, canScore } = session;
  const navigation = useNavigation();

  return (
    <Screen
      header={
        <AppBar
          title={formatMatchTitle(match)}
          subtitle={`${formatDay(game.startsAt)} · ${subtitle || game.venue}`}
        >
          <ScorecardActions session={session} sportItems={menuItems} />
        </AppBar>
      }
    >
      <TabbedBody tabs={tabs ?? [{ label: 'Scorecard', content: children, isScrollable }]} />
      {match.status === 'live' && (
        <ScreenFooter>
          <Button
            label={canScore ? 'Back to scoring' : 'Watch live'}
            onPress={() => openScorer(navigation, game.id, match.id)}
          />
        </ScreenFooter>
      )}
      {match.status === 'completed' && <PlayerOfMatchFooter session={session} />}
    </Screen>
  );
}
