import { formatCount, STATS_PERIODS } from '@toli/domain';
import { StyleSheet } from 'react-native';
import { LinkButton, OptionSheet, Row, Text, useSheet } from '../../../../components';
import { STATS_PERIOD_LABELS } from '../../statsText';

const PERIOD_OPTIONS = STATS_PERIODS.map((value) => ({ value, title: STATS_PERIOD_LABELS[value] }));

export function LeaderboardHeading({ label, matchCount, period, onPeriodChange }) {
  const { openSheet } = useSheet();

  function openPeriodSheet() {
    openSheet(
      <OptionSheet
        title="Period"
        options={PERIOD_OPTIONS}
        value={period}
        onSelect={onPeriodChange}
      />,
    );
  }

  return (
    <Row>
      <Text role="heading" variant="subtitle" style={styles.title}>
        Most {label.toLowerCase()}
        {matchCount > 0 && (
          <Text color="textSubtle" weight={400}>
            {` in ${formatCount(matchCount, 'match', 'matches')}`}
          </Text>
        )}
      </Text>
      <LinkButton label={STATS_PERIOD_LABELS[period]} hasMenu onPress={openPeriodSheet} />
    </Row>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
