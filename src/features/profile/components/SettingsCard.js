import { StyleSheet } from 'react-native';
import { ListCard, ListRow, SegmentedControl, SwitchRow } from '../../../components';

const ROW_HEIGHT = 68;

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function SettingsCard({ profile, theme, onEditUpiId, onThemeChange, onEmailChange }) {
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
      <ListRow
        icon="theme-light-dark"
        title="Theme"
        minHeight={ROW_HEIGHT}
        control={
          <SegmentedControl
            label="Theme"
            options={THEME_OPTIONS}
            value={theme}
            style={styles.themeControl}
            onChange={onThemeChange}
          />
        }
      />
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

const styles = StyleSheet.create({ themeControl: { width: '66%' } });
