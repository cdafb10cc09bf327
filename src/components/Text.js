import { Children, createContext, useContext } from 'react';
import { Text as NativeText } from 'react-native';
import { fontFamilies, typography, useTheme } from '../theme';
import { formatSpaces } from '../utils/formatSpaces';

const RUPEE_SIGN = '₹';

const ParentTextContext = createContext({ variant: 'body', color: 'textDefault' });

/** Outfit has no ₹ glyph and the fallback glyph is thin, so it is set in the system font. */
function styleRupeeSigns(text, weight) {
  if (!text.includes(RUPEE_SIGN)) return text;
  return text.split(/(₹)/).map((part, index) =>
    part === RUPEE_SIGN ? (
      <NativeText key={index} style={{ fontFamily: 'System', fontWeight: String(weight) }}>
        {part}
      </NativeText>
    ) : (
      part
    ),
  );
}

/**
 * `variant` is a typography token and `color` a colour token; a nested Text inherits both.
 * `isTabular` gives all digits one width, for scores, clocks and table columns.
 */
export function Text({ variant, color, weight, align, isTabular, style, children, ...textProps }) {
  const { colors } = useTheme();
  const parent = useContext(ParentTextContext);
  const tokens = { variant: variant ?? parent.variant, color: color ?? parent.color };
  const { weight: variantWeight, maxScale, ...variantStyle } = typography[tokens.variant];
  const fontWeight = weight ?? variantWeight;

  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[
        variantStyle,
        { color: colors[tokens.color], fontFamily: fontFamilies[fontWeight], textAlign: align },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    >
      <ParentTextContext value={tokens}>
        {Children.map(children, (child) =>
          typeof child === 'string' ? styleRupeeSigns(formatSpaces(child), fontWeight) : child,
        )}
      </ParentTextContext>
    </NativeText>
  );
}
