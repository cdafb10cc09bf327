import { formatSeriesHeadline } from '@toli/domain';
import { StyleSheet } from 'react-native';
import { Column, CourtIllustration, Icon, Row, Text } from '../../../components';
import { spacing } from '../../../theme';
import { formatDay, formatTime } from '../../../utils/dates';

// A longer headline does not fit beside the court in the display size.
const MAX_DISPLAY_LENGTH = 18;

// A rotated court must stay between the top of the scroll view and the venue. An oval has no
// corners, so it can be wider.
const RECTANGULAR_COURT = { width: 108, top: spacing.md, right: 0 };
const OVAL_COURT = { width: 136, top: 2, right: -spacing.lg };

/** The start time or, once matches have been won, who leads. */
export function GameHeading({ game }) {
  const headline = formatSeriesHeadline(game);
  const dayText = formatDay(game.startsAt);
  const isCancelled = game.status === 'cancelled';
  const { width, ...courtPosition } = game.sport === 'cricket' ? OVAL_COURT : RECTANGULAR_COURT;

  return (
    <Column gap="xs">
      <CourtIllustration
        sport={game.sport}
        width={width}
        color="accentText"
        rotationDeg={-20}
        opacity={0.4}
        strokeWidth={2}
        style={[styles.court, courtPosition]}
      />
      <Column justify="flex-end" style={styles.title}>
        <Text
          role="heading"
          variant={headline?.length > MAX_DISPLAY_LENGTH ? 'heading' : 'display'}
          color={isCancelled ? 'textSubtle' : 'textDefault'}
          style={isCancelled && styles.cancelled}
        >
          {headline?.replace(/ (lead|won) /, '\n$1 ') ?? `${dayText}\n${formatTime(game.startsAt)}`}
        </Text>
      </Column>
      <Row gap="xs" align="flex-start">
        {!headline && <Icon name="map-marker-outline" size={18} color="textSubtle" />}
        <Text color="textSubtle" style={styles.venue}>
          {headline ? `${dayText} · ${game.venue}` : game.venue}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  court: { position: 'absolute' },
  title: { minHeight: 84, maxWidth: 236, marginRight: 104 },
  cancelled: { textDecorationLine: 'line-through' },
  venue: { flex: 1 },
});
