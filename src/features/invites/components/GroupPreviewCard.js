import { formatCount, SPORT_NAMES } from '@toli/domain';
import moment from 'moment';
import { StyleSheet } from 'react-native';
import { AvatarStack, Card, CourtIllustration, Icon, Row, Text } from '../../../components';
import { radius, spacing } from '../../../theme';
import { formatDayAndTime, formatTime } from '../../../utils/dates';

function formatSchedule({ sport, nextGame }) {
  if (!nextGame) return SPORT_NAMES[sport];
  const { startsAt, isWeekly } = nextGame;
  if (isWeekly) return `${moment(startsAt).format('dddd')}s, ${formatTime(startsAt)}`;
  return `Next: ${formatDayAndTime(startsAt)}`;
}

export function GroupPreviewCard({ preview }) {
  return (
    <Card gap="sm" style={styles.card}>
      <CourtIllustration
        sport={preview.sport}
        width={170}
        rotationDeg={-30}
        color="accentText"
        opacity={0.35}
        style={styles.court}
      />
      <Row gap="xs">
        <Icon name="check-circle" size={16} color="success" />
        <Text variant="overline" color="success">
          Group found
        </Text>
      </Row>
      <Text role="heading" variant="heading" numberOfLines={3} style={styles.name}>
        {preview.name}
      </Text>
      <Text color="textSubtle">{formatSchedule(preview)}</Text>
      <Row style={styles.players}>
        <AvatarStack players={preview.playerNames.map((name) => ({ name }))} />
        <Text color="textSubtle" style={styles.summary}>
          <Text color="textDefault" weight={600}>
            {formatCount(preview.playerCount, 'player')}
          </Text>
          {` · run by ${preview.ownerName}`}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xl, paddingVertical: spacing.lg, borderRadius: radius.xl },
  court: { position: 'absolute', top: 0, right: -48 },
  name: { marginRight: 100 },
  players: { marginTop: spacing.xs },
  summary: { flex: 1 },
});
