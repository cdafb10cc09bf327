import {
  describeRecentFigures,
  describeSportTotals,
  formatInteger,
  SPORT_NAMES,
} from '@toli/domain';
import { StyleSheet } from 'react-native';
import { Card, Column, CourtIllustration, Divider, Row, Text } from '../../../../components';
import { spacing } from '../../../../theme';
import { Headline } from '../Headline';
import { RecentFiguresChart } from './RecentFiguresChart';

export function SportTotalsCard({ sport, totals, recentFigures }) {
  const { value, caption, statistics } = describeSportTotals(sport, totals);
  const chartProps = describeRecentFigures(sport, recentFigures);

  return (
    <Card gap="sm">
      <CourtIllustration
        sport={sport}
        width={130}
        color="accentText"
        opacity={0.3}
        rotationDeg={-28}
        style={styles.court}
      />
      <Column gap="xxs">
        <Text role="heading" variant="subtitle">
          Your {SPORT_NAMES[sport].toLowerCase()}
        </Text>
        <Headline value={formatInteger(value)} caption={caption} />
      </Column>
      {chartProps.values.length > 1 && <RecentFiguresChart {...chartProps} />}
      <Divider />
      <Row isWrapped gap="none" align="flex-start">
        {statistics.map(({ label, text }) => (
          <Column key={label} accessible aria-label={`${label}: ${text}`} style={styles.statistic}>
            <Text variant="title">{text}</Text>
            <Text variant="caption" color="textSubtle">
              {label}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  court: { position: 'absolute', top: -18, right: -32 },
  statistic: { width: '25%', paddingVertical: spacing.xs },
});
