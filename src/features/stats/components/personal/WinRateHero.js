import { computeWinPercent } from '@toli/domain';
import { StyleSheet } from 'react-native';
import { Badge, Column, Row, Text } from '../../../../components';
import { spacing } from '../../../../theme';
import { RESULT_BADGES } from '../../../history/playerResults';

function RecentForm({ results }) {
  const badges = results.map((result) => RESULT_BADGES[result]);
  const caption = results.length === 1 ? 'Last match' : `Last ${results.length}, latest first`;
  const label = `${caption}: ${badges.map((badge) => badge.label).join(', ')}`;
  return (
    <Column accessible role="img" aria-label={label} gap="xs" align="flex-end">
      <Text variant="caption" color="textSubtle">
        {caption}
      </Text>
      <Row gap="xs">
        {badges.map((badge, index) => (
          <Badge key={index} label={badge.label[0]} tone={badge.tone} style={styles.result} />
        ))}
      </Row>
    </Column>
  );
}

export function WinRateHero({ record, recentResults }) {
  const { winCount, lossCount, drawCount } = record;
  const winPercent = computeWinPercent(record);
  return (
    <Column style={styles.hero}>
      <Row gap="none" justify="space-between">
        <Row accessible gap="none" align="baseline">
          <Text variant="scoreLg">{winPercent ?? '–'}</Text>
          {winPercent !== null && <Text variant="display">%</Text>}
        </Row>
        {recentResults.length > 0 && <RecentForm results={recentResults} />}
      </Row>
      <Text color="textSubtle">
        Win rate ·{' '}
        <Text color="textDefault" weight={600}>
          {winCount} won
        </Text>
        , {lossCount} lost{drawCount > 0 && ` · ${drawCount} drawn`}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  result: { width: 27, minHeight: 27, justifyContent: 'center', paddingHorizontal: 0 },
});
