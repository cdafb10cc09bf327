import { StyleSheet } from 'react-native';
import {
  Icon,
  ListCard,
  ListRow,
  Row,
  SegmentedControl,
  SwitchRow,
  Text,
} from '../../../components';
import { spacing } from '../../../theme';
import { useColumnScale } from '../../../utils/useColumnScale';

const ROW_HEIGHT = 68;
const MIN_THEME_CONTROL_WIDTH = 196;

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function SettingsCard({ profile, theme, onEditUpiId, onThemeChange, onEmailChange }) {
  const scale = useColumnScale();
  return (
    <ListCard>
      <ListRow
        icon="currency-inr"
        title="UPI ID"
        caption={profile.upiId ?? 'Add one to collect for a game'}
        hasChevron
        minHeight={ROW_HEIGHT}
        onPress={onEditUpiId}
      />
      <Row gap="md" isWrapped style={styles.themeRow}>
        <Icon name="theme-light-dark" size={22} color="textSubtle" />
        <Text variant="bodyStrong">Theme</Text>
        <SegmentedControl
          label="Theme"
          options={THEME_OPTIONS}
          value={theme}
          style={{ flexGrow: 1, flexBasis: MIN_THEME_CONTROL_WIDTH * scale }}
          onChange={onThemeChange}
        />
      </Row>
      <SwitchRow
        icon="email-outline"
        title="Email reminders"
        caption="Upcoming games and dues"
        minHeight={ROW_HEIGHT}
        value={profile.isEmailEnabled}
        onChange={onEmailChange}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({ themeRow: { paddingVertical: spacing.md } });
