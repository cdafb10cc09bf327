import { useContext, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { TextInput } from 'react-native';
import { createStyles, fontFamilies, radius, sizes, typography, useTheme } from '../theme';
import { FieldError, FieldLabel } from './FieldText';
import { Icon } from './Icon';
import { SheetStatusContext } from './SheetProvider';
import { Column, Row } from './Stack';
import { Text } from './Text';

/**
 * Returns a TextInput's `ref` and `autoFocus`. In a sheet the focus waits until the sheet is shown,
 * because Android opens no keyboard for a modal's window that is still opening.
 */
function useAutoFocus(ref, autoFocus) {
  const inputRef = useRef(null);
  const sheetStatus = useContext(SheetStatusContext);
  useImperativeHandle(ref, () => inputRef.current, []);

  useEffect(() => {
    if (autoFocus && sheetStatus === 'shown') inputRef.current.focus();
  }, [autoFocus, sheetStatus]);

  return { ref: inputRef, autoFocus: autoFocus && sheetStatus === null };
}

/** `action` is a control beside the input. With `isLabelHidden`, only screen readers get `label`. */
export function TextField({
  ref,
  label,
  isLabelHidden,
  icon,
  hint,
  error,
  isInvalid = Boolean(error),
  action,
  autoFocus,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const focusProps = useAutoFocus(ref, autoFocus);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Column style={[styles.field, style]}>
      {!isLabelHidden && <FieldLabel>{label}</FieldLabel>}
      <Row>
        <Row
          isFlexible
          style={[styles.box, isFocused && styles.focusedBox, isInvalid && styles.invalidBox]}
        >
          {icon && <Icon name={icon} color="textSubtle" />}
          <TextInput
            aria-label={label}
            keyboardAppearance={scheme}
            maxFontSizeMultiplier={typography.subtitle.maxScale}
            placeholderTextColor={colors.textSubtle}
            cursorColor={colors.accentText}
            style={[styles.input, inputStyle]}
            onFocus={() => setIsFocused(true)}
            onBlur={handleBlur}
            {...focusProps}
            {...inputProps}
          />
        </Row>
        {action}
      </Row>
      <FieldError message={error} />
      {hint && !error && (
        <Text variant="caption" color="textSubtle">
          {hint}
        </Text>
      )}
    </Column>
  );
}

/** A TextField bound to a react-hook-form field. `control`, `name` and `rules` go to useController. */
export function FormTextField({ control, name, rules, ...textFieldProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });
  return (
    <TextField
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      {...textFieldProps}
    />
  );
}

// The padding shrinks as the border grows, so that the text does not move.
const thickBorder = { borderWidth: 2, paddingHorizontal: sizes.cardInset - 1 };

const useStyles = createStyles((colors) => ({
  field: { gap: 6 },
  box: {
    minHeight: sizes.control,
    paddingHorizontal: sizes.cardInset,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  focusedBox: { ...thickBorder, borderColor: colors.accentText },
  invalidBox: { ...thickBorder, borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 4,
    padding: 0,
    color: colors.textDefault,
    fontFamily: fontFamilies[500],
    fontSize: typography.subtitle.fontSize,
  },
}));
