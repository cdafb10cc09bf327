import { findPartnership, getBatterFigures, getCurrentInnings, listCreaseIds } from '@toli/domain';
import { View } from 'react-native';
import { Card, Icon, Row, Text, Touchable } from '../../../../components';
import { createStyles, radius, spacing } from '../../../../theme';
import { useIsNarrowScreen } from '../../../../utils/useIsNarrowScreen';
import { LabeledValue } from '../LabeledValue';

function formatBoundaries({ fourCount, sixCount }) {
  return [fourCount > 0 && `${fourCount}×4`, sixCount > 0 && `${sixCount}×6`]
    .filter(Boolean)
    .join(' · ');
}

function BatterTile({ name, figures, isStriker, onPress }) {
  const styles = useStyles();
  const isNarrowScreen = useIsNarrowScreen();
  const Container = onPress ? Touchable : View;
  const status = isStriker ? 'on strike' : 'not out';
  return (
    <Container
      accessible
      aria-label={`${name}, ${figures.runs} off ${figures.ballCount}, ${status}`}
      accessibilityHint={onPress && (isStriker ? 'Changes the batters' : 'Swaps the strike')}
      style={[styles.tile, isStriker && styles.strikerTile]}
      onPress={onPress}
    >
      <Row gap="xs">
        <Text
          variant="bodyStrong"
          color={isStriker ? 'accentText' : 'textDefault'}
          numberOfLines={1}
          style={styles.flexible}
        >
          {name}
        </Text>
        {isStriker && !isNarrowScreen && <Icon name="cricket" size={14} color="accentText" />}
        {isStriker && (
          <Text variant="label" color="accentText">
            On strike
          </Text>
        )}
        {!isStriker && onPress && <Icon name="swap-horizontal" size={18} color="textSubtle" />}
      </Row>
      <Row gap="xs" align="baseline">
        <Text variant="heading" isTabular>
          {figures.runs}
        </Text>
        <Text color="textSubtle">({figures.ballCount})</Text>
        <Text
          variant="caption"
          color="textSubtle"
          align="right"
          numberOfLines={1}
          style={styles.flexible}
        >
          {formatBoundaries(figures)}
        </Text>
      </Row>
    </Container>
  );
}

function PartnershipLine({ innings, getPlayer }) {
  const styles = useStyles();
  const { runs = 0, ballCount = 0 } = findPartnership(innings, listCreaseIds(innings)) ?? {};
  const lastOutId = innings.fallOfWickets.at(-1)?.batterId;
  const lastOut = getBatterFigures(innings, lastOutId);
  return (
    <Row justify="space-between" style={styles.partnership}>
      <LabeledValue label="Partnership" value={`${runs} (${ballCount})`} />
      {Boolean(lastOutId) && (
        <LabeledValue
          label="Last out"
          value={`${getPlayer(lastOutId).shortName} ${lastOut.runs} (${lastOut.ballCount})`}
          style={styles.lastOut}
        />
      )}
    </Row>
  );
}

/** The optional `onPressStriker` and `onPressNonStriker` make the tiles pressable. */
export function BattersCard({
  state,
  getPlayer,
  hasPartnership,
  isLive,
  onPressStriker,
  onPressNonStriker,
}) {
  const styles = useStyles();
  const innings = getCurrentInnings(state);
  const creaseIds = listCreaseIds(innings);
  // In lineup order, so that a change of strike moves the highlight and not the names.
  const batterIds = state.players[innings.team].filter((id) => creaseIds.includes(id));
  if (batterIds.length === 0) return null;

  return (
    <Card style={styles.card}>
      <Row gap="none">
        {batterIds.map((id) => (
          <BatterTile
            key={id}
            name={getPlayer(id).shortName}
            figures={getBatterFigures(innings, id)}
            isStriker={isLive && id === creaseIds[0]}
            onPress={id === creaseIds[0] ? onPressStriker : onPressNonStriker}
          />
        ))}
      </Row>
      {hasPartnership && <PartnershipLine innings={innings} getPlayer={getPlayer} />}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { paddingHorizontal: 6, paddingVertical: 6 },
  tile: {
    flex: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
  },
  strikerTile: { backgroundColor: colors.primarySubtle },
  flexible: { flex: 1 },
  partnership: { paddingHorizontal: spacing.md, paddingTop: spacing.md, paddingBottom: 6 },
  lastOut: { flexShrink: 1 },
}));
