import { Row, Text } from '../../../components';

/** The answer that a chart card leads with, such as "742" and "runs in 38 innings". */
export function Headline({ value, caption }) {
  return (
    <Row accessible align="baseline" isWrapped>
      <Text variant="display">{value}</Text>
      <Text color="textSubtle">{caption}</Text>
    </Row>
  );
}
