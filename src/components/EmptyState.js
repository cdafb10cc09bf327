import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { CourtIllustration } from './CourtIllustration';
import { IconTile } from './IconTile';
import { Column } from './Stack';
import { Text } from './Text';

/** Says what an empty list will hold, under the court of `sport` or under `icon`. */
export function EmptyState({ sport, icon, title, message, children }) {
  return (
    <Column gap="xl" align="center" justify="center" style={styles.emptyState}>
      {sport ? (
        <CourtIllustration sport={sport} width={200} strokeWidth={1.2} />
      ) : (
        <IconTile icon={icon} tone="primary" size={56} />
      )}
      <Column gap="sm">
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textSubtle" align="center">
          {message}
        </Text>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ emptyState: { flexGrow: 1, padding: spacing.xxl } });
