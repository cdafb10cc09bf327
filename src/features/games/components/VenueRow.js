import { useController } from 'react-hook-form';
import { TextInput, View } from 'react-native';
import { FieldError, Icon, Row } from '../../../components';
import { createStyles, fontFamilies, sizes, spacing, typography, useTheme } from '../../../theme';

/** The form's `venue`, typed directly in a card's row. */
export function VenueRow({ control }) {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: 'venue' });

  return (
    <View style={error && styles.invalidRow}>
      <Row gap="md">
        <Icon name="map-marker-outline" size={22} color={error ? 'danger' : 'textSubtle'} />
        <TextInput
          ref={ref}
          aria-label="Venue"
          placeholder="Venue, like Green Box Turf"
          placeholderTextColor={colors.textSubtle}
          cursorColor={colors.accentText}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={typography.bodyStrong.maxScale}
          autoCapitalize="words"
          enterKeyHint="done"
          value={value}
          style={[styles.input, { fontFamily: fontFamilies[value ? 600 : 400] }]}
          onChangeText={onChange}
          onBlur={onBlur}
        />
        <Icon name="pencil-outline" size={22} color="textSubtle" style={styles.editIcon} />
      </Row>
      <FieldError message={error?.message} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  invalidRow: { paddingBottom: spacing.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    paddingLeft: 0,
    paddingRight: 30,
    color: colors.textDefault,
    fontSize: typography.bodyStrong.fontSize,
  },
  // Drawn over the input, so that a tap on the icon focuses it.
  editIcon: { position: 'absolute', right: 0, pointerEvents: 'none' },
}));
