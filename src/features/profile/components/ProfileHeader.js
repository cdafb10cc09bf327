import { StyleSheet } from 'react-native';
import { Avatar, Column, IconButton, Row, Text } from '../../../components';
import { spacing } from '../../../theme';

// A longer name does not fit one line of `heading` on a 360-point screen.
const MAX_HEADING_LENGTH = 14;

export function ProfileHeader({ profile: { displayName, email }, onEdit }) {
  return (
    <Row gap="md" style={styles.header}>
      <Avatar player={{ name: displayName, isCurrentUser: true }} size={60} />
      <Column isFlexible>
        <Text
          role="heading"
          variant={displayName.length > MAX_HEADING_LENGTH ? 'title' : 'heading'}
          numberOfLines={2}
        >
          {displayName}
        </Text>
        <Text color="textSubtle" numberOfLines={1}>
          {email}
        </Text>
      </Column>
      <IconButton icon="pencil-outline" label="Change name" variant="filled" onPress={onEdit} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
