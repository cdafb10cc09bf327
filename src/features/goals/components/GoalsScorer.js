import { formatPeriodRules, getTeamName, SPORT_NAMES, TEAMS } from '@toli/domain';
import { StyleSheet } from 'react-native';
import { Button, Card, CourtIllustration, MenuSheet, TeamBadge, Text } from '../../../components';
import { spacing } from '../../../theme';
import { BreakKeypad } from '../../timed/components/BreakKeypad';
import { TimedScorer } from '../../timed/components/TimedScorer';
import { Timeline } from '../../timed/components/Timeline';
import { listCorrectionItems, SHEETS_BY_TYPE } from '../corrections';
import { getScoreNoun, isBasketSport, PLAYER_COLUMNS } from '../goalsLabels';
import { BasketKeypad } from './BasketKeypad';
import { GoalKeypad } from './GoalKeypad';
import { ShootoutCard } from './ShootoutCard';
import { ShootoutKeypad } from './ShootoutKeypad';

function ShootoutButton({ session: { match, openSheet, recordEvents } }) {
  const items = TEAMS.map((team) => ({
    leading: <TeamBadge team={team} name={getTeamName(match, team)} />,
    title: getTeamName(match, team),
    onPress: () => recordEvents([{ type: 'shootout_started', payload: { team } }]),
  }));
  return (
    <Button
      label="Start shoot-out"
      variant="secondary"
      isFlexible
      onPress={() => openSheet(MenuSheet, { title: 'Who goes first?', items })}
    />
  );
}

function CurrentKeypad({ session }) {
  const { sport, rules, shootout, timer } = session.state;
  if (shootout) return <ShootoutKeypad session={session} />;
  if (timer.status === 'break') {
    const tiebreakButton = rules.shootoutKickCount > 0 && <ShootoutButton session={session} />;
    return <BreakKeypad session={session} tiebreakButton={tiebreakButton} />;
  }
  return isBasketSport(sport) ? (
    <BasketKeypad session={session} />
  ) : (
    <GoalKeypad session={session} />
  );
}

export function GoalsScorer({ session }) {
  const { sport, rules, shootout } = session.state;
  const rulesText = formatPeriodRules(rules);
  const [addScoreItem] = listCorrectionItems(session);
  return (
    <TimedScorer
      session={session}
      subtitle={isBasketSport(sport) ? rulesText : `${SPORT_NAMES[sport]} · ${rulesText}`}
      playerColumns={PLAYER_COLUMNS}
      menuItems={[addScoreItem]}
      keypad={<CurrentKeypad session={session} />}
      isCelebrated={!isBasketSport(sport)}
    >
      <Timeline
        session={session}
        sheetsByType={SHEETS_BY_TYPE}
        isNewestFirst
        header={shootout && <ShootoutCard session={session} />}
        emptyState={
          <Card gap="md" style={styles.emptyCard}>
            <CourtIllustration sport={sport} width={240} strokeWidth={1} />
            <Text color="textSubtle">
              No {getScoreNoun(sport)}s {session.outcome || shootout ? 'in this match' : 'yet'}
            </Text>
          </Card>
        }
      />
    </TimedScorer>
  );
}

const styles = StyleSheet.create({
  emptyCard: { alignItems: 'center', paddingVertical: spacing.xl },
});
