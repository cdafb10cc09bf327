import { StyleSheet } from 'react-native';
import { Column, Row, Text } from '../../../components';
import { spacing } from '../../../theme';
import { PlayerChips } from '../../matches/components/PlayerChips';

/** Selects the player who won the last rally. */
export function ScorerChips(playerChipsProps) {
  return (
    <Row role="group" aria-label="Scored by" gap="xl" style={styles.row}>
      <Column>
        <Text variant="caption" weight={600}>
          Scored by
        </Text>
        <Text variant="caption" color="textSubtle">
          Optional
        </Text>
      </Column>
      <Column isFlexible>
        <PlayerChips selectedIcon="check" {...playerChipsProps} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingLeft: spacing.sm } });
