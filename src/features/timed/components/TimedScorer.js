import { StyleSheet } from 'react-native';
import { Column } from '../../../components';
import { spacing } from '../../../theme';
import { PlayerTables } from '../../matches/components/PlayerTables';
import { ScorerFrame } from '../../matches/components/ScorerFrame';
import { getPeriodEndControl } from '../periodEnd';
import { MatchClock } from './MatchClock';
import { Scoreline } from './Scoreline';

/** The scorer of a sport with a match clock. `children` are a Timeline under the fixed score. */
export function TimedScorer({
  session,
  subtitle,
  playerColumns,
  menuItems,
  keypad,
  isCelebrated,
  children,
}) {
  const { match, state } = session;
  const periodEnd = getPeriodEndControl(session);
  // The frame's menu already has End match.
  const periodEndItem = state.timer.status !== 'break' &&
    !periodEnd.isMatchEnd && {
      icon: 'whistle-outline',
      title: periodEnd.label,
      onPress: periodEnd.onPress,
    };

  return (
    <ScorerFrame
      session={session}
      subtitle={subtitle}
      menuItems={[...menuItems, periodEndItem]}
      viewerTabs={[
        { label: 'Players', content: <PlayerTables session={session} columns={playerColumns} /> },
      ]}
      keypad={keypad}
      isScrollable={false}
    >
      <Column gap="xs" style={styles.scoreboard}>
        <Scoreline match={match} score={state.score} isCelebrated={isCelebrated} />
        <MatchClock session={session} />
      </Column>
      {children}
    </ScorerFrame>
  );
}

const styles = StyleSheet.create({
  scoreboard: { paddingHorizontal: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
