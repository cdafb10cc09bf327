import { StyleSheet } from 'react-native';
import { SegmentedControl } from './SegmentedControl';
import { Row } from './Stack';
import { Text } from './Text';

/** A SegmentedControl beside its `label`. */
export function SegmentedRow({ label, ...controlProps }) {
  return (
    <Row>
      <Text variant="bodyStrong" style={styles.label}>
        {label}
      </Text>
      <SegmentedControl label={label} style={styles.control} {...controlProps} />
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 }, control: { flex: 3 } });
