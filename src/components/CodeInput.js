import { CODE_LENGTH } from '@toli/domain';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { createStyles, radius } from '../theme';
import { Column, Row } from './Stack';
import { Text } from './Text';

/** Six boxes over one transparent input, so that paste and code autofill work. */
export function CodeInput({ label, value, isInvalid, ...inputProps }) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : null;

  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <Column
            key={index}
            isFlexible
            justify="center"
            style={[
              styles.box,
              index === activeIndex && styles.activeBox,
              isInvalid && styles.invalidBox,
            ]}
          >
            <Text variant="heading" align="center">
              {value[index]}
            </Text>
          </Column>
        ))}
      </Row>
      <TextInput
        aria-label={label}
        autoCorrect={false}
        caretHidden
        value={value}
        style={[StyleSheet.absoluteFill, styles.input]}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    height: 64,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  activeBox: { borderWidth: 2, borderColor: colors.accentText },
  invalidBox: { borderColor: colors.danger },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { opacity: 0.02, color: colors.transparent },
}));
