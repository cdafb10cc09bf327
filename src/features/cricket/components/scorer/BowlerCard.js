import {
  formatOverCount,
  getBowlerFigures,
  getUpcomingOver,
  listOverDeliveries,
} from '@toli/domain';
import { StyleSheet, View } from 'react-native';
import { Badge, Card, Icon, Row, Text, Touchable } from '../../../../components';
import { sizes, spacing } from '../../../../theme';
import { OverChips } from './OverChips';

/** Until the next bowler is known, this shows the over that has just finished. */
export function BowlerCard({ innings, getPlayer, onPressBowler, onEdit }) {
  const over = innings.bowlerId ? getUpcomingOver(innings) : innings.currentOver;
  const bowlerId = innings.bowlerId ?? listOverDeliveries(over).at(-1)?.payload.bowlerId;
  if (!bowlerId) return null;

  const { shortName } = getPlayer(bowlerId);
  const { legalBallCount, runs, wickets } = getBowlerFigures(innings, bowlerId);
  const Header = onPressBowler ? Touchable : View;

  return (
    <Card style={styles.card}>
      <Header
        accessible
        aria-label={`${shortName}, ${wickets} for ${runs}, bowling`}
        accessibilityHint={onPressBowler && 'Changes the bowler'}
        style={styles.header}
        onPress={onPressBowler}
      >
        <Row isFlexible>
          <Icon name="tennis-ball" color="textSubtle" />
          <Text variant="subtitle" numberOfLines={1} style={styles.name}>
            {shortName}
          </Text>
          {innings.isFreeHit && <Badge label="Free hit" tone="warning" />}
        </Row>
        <Text variant="caption" color="textSubtle">
          {formatOverCount(legalBallCount)}
        </Text>
        <Text variant="title" isTabular>
          {wickets}/{runs}
        </Text>
      </Header>
      <OverChips over={over} onEdit={onEdit} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xxs, paddingBottom: spacing.sm },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  name: { flexShrink: 1 },
});
