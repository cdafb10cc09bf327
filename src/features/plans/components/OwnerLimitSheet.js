import { findUserMembership, getFirstName } from '@toli/domain';
import { BottomSheet, Button, IconTile, Text, useSheet } from '../../../components';
import { useNow } from '../../../utils/useNow';
import { describeOwnerViolation } from '../describeViolation';

/** Explains a LimitViolation to a captain who does not own `group`, and so cannot lift it. */
export function OwnerLimitSheet({ violation, group }) {
  const { closeSheet } = useSheet();
  const ownerName = getFirstName(findUserMembership(group, group.ownerId).name);
  const { title, message } = describeOwnerViolation(violation, ownerName, useNow());
  return (
    <BottomSheet
      leading={<IconTile icon="lock-outline" tone="warning" />}
      title={title}
      caption={group.name}
      footer={<Button label="Got it" onPress={closeSheet} />}
    >
      <Text color="textSubtle">{message}</Text>
      <Text color="textSubtle">Your change stays on this phone until you retry or discard it.</Text>
    </BottomSheet>
  );
}
