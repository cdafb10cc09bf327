import { StyleSheet } from 'react-native';
import { Button, Row, useToast } from '../../../components';
import { spacing } from '../../../theme';

function ActionButton(buttonProps) {
  return <Button variant="secondary" isSmall style={styles.button} {...buttonProps} />;
}

export function TeamActions({ defaults, onBalance, onShuffle, onRestore }) {
  const showToast = useToast();

  function handleBalance() {
    const hasRecords = Object.keys(defaults.recordsById).length > 0;
    onBalance();
    showToast({
      icon: 'scale-balance',
      message: hasRecords ? 'Balanced by wins and losses' : 'No results yet, so split by numbers',
    });
  }

  return (
    <Row isWrapped>
      <ActionButton label="Balance" icon="scale-balance" onPress={handleBalance} />
      <ActionButton label="Shuffle" icon="shuffle-variant" onPress={onShuffle} />
      {defaults.lastLineup && (
        <ActionButton label="Same teams" icon="history" onPress={onRestore} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: spacing.xs } });
