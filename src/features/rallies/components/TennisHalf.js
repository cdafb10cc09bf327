import { formatCurrentGame, getTeamName, isDeuce } from '@toli/domain';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components';
import { radius, spacing, teamTones } from '../../../theme';
import { AnimatedScore } from '../../matches/components/AnimatedScore';
import { formatServer, formatStake } from '../rallyText';
import { CourtHalf } from './CourtHalf';
import { CourtPill } from './CourtPill';

export function TennisHalf({ session, team, onRally }) {
  const { match, state } = session;
  const { content } = teamTones[team];
  const teamName = getTeamName(match, team);
  const scoreText = formatCurrentGame(state)[team];
  const isServing = team === state.serve.team;
  const statusText = formatStake(state, team) ?? (!isServing && isDeuce(state) ? 'Deuce' : null);

  return (
    <CourtHalf
      sport="tennis"
      team={team}
      teamName={teamName}
      scoreText={scoreText}
      style={team === 'A' ? styles.leftHalf : styles.rightHalf}
      onRally={onRally}
    >
      <View style={[styles.bands, team === 'A' ? styles.leftBands : styles.rightBands]}>
        <View style={styles.band}>
          <Text variant="subtitle" weight={700} color={content} align="center" numberOfLines={2}>
            {teamName}
          </Text>
        </View>
        <AnimatedScore
          value={scoreText}
          variant="scoreXl"
          color={content}
          align="center"
          style={styles.score}
        />
        <View style={styles.band}>
          {isServing && <CourtPill team={team} icon="tennis-ball" label={formatServer(session)} />}
          {statusText !== null && (
            <View style={isServing && styles.raisedPill}>
              <CourtPill team={team} label={statusText} />
            </View>
          )}
        </View>
      </View>
    </CourtHalf>
  );
}

const styles = StyleSheet.create({
  leftHalf: { borderTopLeftRadius: radius.xl, borderBottomLeftRadius: radius.xl },
  rightHalf: { borderTopRightRadius: radius.xl, borderBottomRightRadius: radius.xl },
  bands: { position: 'absolute', top: '4%', bottom: '4%', justifyContent: 'space-between' },
  leftBands: { left: '9%', right: 0 },
  rightBands: { left: 0, right: '9%' },
  band: {
    minHeight: '17.5%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
  score: { fontSize: 96, lineHeight: 96 },
  raisedPill: { position: 'absolute', bottom: '100%', marginBottom: -spacing.xxs },
});
