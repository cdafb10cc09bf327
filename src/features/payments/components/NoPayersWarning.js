import { Column, Icon, Row, Text } from '../../../components';

export function NoPayersWarning() {
  return (
    <Row>
      <Icon name="alert-outline" color="warning" />
      <Column isFlexible>
        <Text color="warning" weight={500}>
          No payers yet, so there’s no split.
        </Text>
      </Column>
    </Row>
  );
}
