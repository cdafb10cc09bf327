import { getServePlayerIds, getTeamName } from '@toli/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row, Text } from '../../../components';
import { radius, spacing, sportIcons, teamTones, typography } from '../../../theme';
import { AnimatedScore } from '../../matches/components/AnimatedScore';
import { formatServer, formatStake } from '../rallyText';
import { CourtHalf } from './CourtHalf';
import { CourtPill } from './CourtPill';

const MAX_SCORE_SIZE = typography.scoreXl.fontSize;
const SERVICE_COURT_SPORTS = ['badminton', 'pickleball'];

function ServeLabel({ session, team }) {
  const { state, roster } = session;
  const { receiverId } = getServePlayerIds(state);
  if (state.isTossDue) return null;
  if (team === state.serve.team) {
    return <CourtPill team={team} icon={sportIcons[state.sport]} label={formatServer(session)} />;
  }
  if (receiverId === null || state.players[team].length === 1) return null;
  return (
    <Text
      variant="caption"
      weight={500}
      color={teamTones[team].content}
      numberOfLines={1}
      style={styles.receiver}
    >
      {roster.getPlayer(receiverId).shortName} receives
    </Text>
  );
}

/** Team B faces the viewer, so its right service court is on the left of the screen. */
function getServeRowStyle({ sport, serve }, team) {
  if (!SERVICE_COURT_SPORTS.includes(sport)) return styles.centredRow;
  const isOnScreenRight = (serve.court === 'right') === (team === 'A');
  return isOnScreenRight ? styles.reversedRow : null;
}

export function PointsHalf({ session, team, onRally }) {
  const { match, state } = session;
  const [scoreSize, setScoreSize] = useState(MAX_SCORE_SIZE);
  const { content } = teamTones[team];
  const teamName = getTeamName(match, team);
  const scoreText = String(state.sets.at(-1).score[team]);
  const stakeText = formatStake(state, team);

  function fitScore({ nativeEvent }) {
    const bandHeight = Math.floor(nativeEvent.layout.height);
    if (bandHeight > 0) setScoreSize(Math.min(bandHeight, MAX_SCORE_SIZE));
  }

  return (
    <CourtHalf
      sport={state.sport}
      team={team}
      teamName={teamName}
      scoreText={scoreText}
      style={team === 'A' ? styles.nearHalf : styles.farHalf}
      onRally={onRally}
    >
      <View style={[StyleSheet.absoluteFill, styles.bands, team === 'B' && styles.reversedBands]}>
        <Column justify="center" style={styles.nameBand}>
          <Text
            variant="title"
            color={content}
            align="center"
            numberOfLines={1}
            style={styles.name}
          >
            {teamName}
          </Text>
        </Column>
        <Row justify="center" style={styles.scoreBand} onLayout={fitScore}>
          <AnimatedScore
            value={scoreText}
            variant="scoreXl"
            color={content}
            style={{ fontSize: scoreSize, lineHeight: scoreSize }}
          />
        </Row>
        <Row justify="space-between" style={[styles.serveBand, getServeRowStyle(state, team)]}>
          <ServeLabel session={session} team={team} />
          {Boolean(stakeText) && <CourtPill team={team} label={stakeText} />}
        </Row>
      </View>
    </CourtHalf>
  );
}

const styles = StyleSheet.create({
  nearHalf: { borderBottomLeftRadius: radius.xl, borderBottomRightRadius: radius.xl },
  farHalf: { borderTopLeftRadius: radius.xl, borderTopRightRadius: radius.xl },
  bands: { paddingHorizontal: '13%' },
  reversedBands: { flexDirection: 'column-reverse' },
  nameBand: { height: '24%' },
  scoreBand: { height: '47%' },
  serveBand: { height: '22%' },
  name: { fontSize: 18 },
  reversedRow: { flexDirection: 'row-reverse' },
  centredRow: { justifyContent: 'center' },
  receiver: { flexShrink: 1, paddingHorizontal: spacing.sm },
});
