import { Column, Text } from '../../../components';
import { useNow } from '../../../utils/useNow';
import { describeViolation } from '../describeViolation';
import { LimitTiles } from './LimitTiles';

export function LimitSummary({ violation, group }) {
  const { title, message } = describeViolation(violation, group, useNow());
  return (
    <Column gap="lg">
      <LimitTiles violation={violation} group={group} />
      <Column gap="sm">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text color="textSubtle">{message}</Text>
      </Column>
    </Column>
  );
}
