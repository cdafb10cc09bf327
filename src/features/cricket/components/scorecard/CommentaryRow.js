import {
  describeOverEntry,
  formatCount,
  formatInningsScore,
  isBoundaryShot,
  isOverComplete,
} from '@toli/domain';
import { StyleSheet, View } from 'react-native';
import { Column, Icon, Row, Text, Touchable } from '../../../../components';
import { sizes, spacing } from '../../../../theme';
import { BallChip } from '../BallChip';

const CHIP_SIZE = 30;
const ENTRY_ICONS = { penalty_awarded: 'flag-outline', batter_retired: 'exit-run' };

/** Returns the entries of `overs`, newest first, with an `over_end` item after each full over. */
export function listCommentaryItems(overs) {
  return overs
    .flatMap((over) => {
      const { id, score } = over.entries.at(-1);
      const overEnd = { id: `over-end-${id}`, type: 'over_end', over, score };
      return isOverComplete(over) ? [...over.entries, overEnd] : over.entries;
    })
    .reverse();
}

function OverEndRow({ item: { over, score } }) {
  return (
    <Row accessible style={styles.overEnd}>
      <Text variant="caption" color="textSubtle" style={styles.text}>
        <Text color="textDefault" weight={600}>
          End of over {over.index + 1}
        </Text>
        {` · ${formatCount(over.runs, 'run')}`}
      </Text>
      <Text variant="bodyStrong" isTabular>
        {formatInningsScore(score)}
      </Text>
    </Row>
  );
}

/** `item` is from listCommentaryItems. The optional `onEdit` makes an entry pressable. */
export function CommentaryRow({ item, getPlayer, onEdit }) {
  if (item.type === 'over_end') return <OverEndRow item={item} />;
  const { type, payload, score } = item;
  const { headline, detail } = describeOverEntry(item, (id) => getPlayer(id).shortName);
  const isDelivery = type === 'delivery';
  const isHighlight = isDelivery && (Boolean(payload.wicketType) || isBoundaryShot(payload));
  const Container = onEdit ? Touchable : View;

  return (
    <Container accessible style={styles.entry} onPress={onEdit && (() => onEdit(item))}>
      <Text variant="caption" color="textSubtle" isTabular style={styles.ballNumber}>
        {isDelivery ? `${payload.over}.${payload.ball}` : ''}
      </Text>
      <Column align="center" style={styles.chip}>
        {isDelivery ? (
          <BallChip delivery={payload} size={CHIP_SIZE} />
        ) : (
          <Icon name={ENTRY_ICONS[type]} color="textSubtle" />
        )}
      </Column>
      <Column isFlexible>
        <Text weight={isHighlight ? 600 : 400}>{headline}</Text>
        {Boolean(detail) && (
          <Text variant="caption" color="textSubtle">
            {detail}
          </Text>
        )}
      </Column>
      <Text color="textSubtle" isTabular>
        {formatInningsScore(score)}
      </Text>
    </Container>
  );
}

const styles = StyleSheet.create({
  entry: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  overEnd: { minHeight: 36 },
  ballNumber: { minWidth: 26 },
  chip: { minWidth: CHIP_SIZE },
  text: { flex: 1 },
});
