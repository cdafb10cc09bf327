import { formatRupees } from '@toli/domain';
import { Row, Text } from '../../../components';

/** For example "₹154 each", with the amount in the typography token `variant`. */
export function ShareAmount({ sharePaise, variant, color }) {
  return (
    <Row gap="xs" align="baseline">
      <Text variant={variant} color={color}>
        {formatRupees(sharePaise)}
      </Text>
      <Text color="textSubtle">each</Text>
    </Row>
  );
}
