import { getShootoutRound, getTeamName, listTeamKicks, TEAMS } from '@toli/domain';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  Column,
  Icon,
  Row,
  SectionHeader,
  TeamBadge,
  Text,
  Touchable,
} from '../../../components';
import { sizes } from '../../../theme';
import { formatKick } from '../goalsLabels';
import { KickSheet } from './KickSheet';

const MARK_SIZE = 28;

function KickMark({ session, kick }) {
  const isGoal = kick.kind === 'shootout_goal';
  return (
    <Touchable
      aria-label={formatKick(session, kick)}
      isDisabled={!session.canCorrect}
      style={styles.mark}
      onPress={() => session.openSheet(KickSheet, { kick })}
    >
      <Icon
        name={isGoal ? 'check-circle' : 'close-circle'}
        size={MARK_SIZE}
        color={isGoal ? 'success' : 'danger'}
      />
      {Boolean(kick.scorerId) && (
        <Text variant="axis" color="textSubtle" numberOfLines={1}>
          {session.roster.getPlayer(kick.scorerId).shortName}
        </Text>
      )}
    </Touchable>
  );
}

function TeamKicks({ session, team, roundCount }) {
  const { shootout } = session.state;
  const teamName = getTeamName(session.match, team);
  const kicks = listTeamKicks(shootout, team);
  const remainingCount = session.outcome ? 0 : roundCount - kicks.length;

  return (
    <Column gap="xs">
      <Row>
        <TeamBadge team={team} name={teamName} />
        <Text variant="bodyStrong" numberOfLines={1} style={styles.teamName}>
          {teamName}
        </Text>
        <Text variant="title" isTabular>
          {shootout.score[team]}
        </Text>
      </Row>
      <Row gap="none" align="flex-start" isWrapped>
        {kicks.map((kick) => (
          <KickMark key={kick.id} session={session} kick={kick} />
        ))}
        {Array.from({ length: remainingCount }, (_, index) => (
          <View key={index} style={styles.mark}>
            <Icon name="circle-outline" size={MARK_SIZE} color="borderStrong" />
          </View>
        ))}
      </Row>
    </Column>
  );
}

export function ShootoutCard({ session }) {
  const { rules, shootout } = session.state;
  const roundCount = Math.max(getShootoutRound(shootout), rules.shootoutKickCount);
  const stageText = roundCount > rules.shootoutKickCount ? 'Sudden death' : `Best of ${roundCount}`;
  return (
    <Card gap="sm">
      <SectionHeader title="Penalties" note={!session.outcome && stageText} />
      {TEAMS.map((team) => (
        <TeamKicks key={team} session={session} team={team} roundCount={roundCount} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  teamName: { flex: 1 },
  mark: { width: '20%', minHeight: sizes.touchTarget, alignItems: 'center' },
});
