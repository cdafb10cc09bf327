import { useState } from 'react';
import { Text, View } from 'react-native';
import { fontFamilies } from '../../../../theme';
import { CARD_CONTENT_WIDTH, CARD_GUTTER } from '../../cardLayout';
import { useCardCanvas } from './CardCanvas';

// Wider than any text, so that a line is measured without wrapping.
const LINE_BOX_WIDTH = 4000;
// Tall enough for the marks above and below Devanagari letters.
const LINE_HEIGHT_FACTOR = 1.6;
// Fractions of the line's size and height that align a superscript's top with the digits' top.
const SUPERSCRIPT_SIZE_FACTOR = 0.55;
const SUPERSCRIPT_HEIGHT_FACTOR = 0.8;

const ALIGNMENTS = {
  left: { alignItems: 'flex-start', anchorFraction: 0 },
  center: { alignItems: 'center', anchorFraction: 0.5 },
  right: { alignItems: 'flex-end', anchorFraction: 1 },
};

/** Text with a `size` in card units, which ignores the system's text size. */
export function CardSpan({ size, weight = 700, color, tracking = 0, style, ...textProps }) {
  const { palette, scale } = useCardCanvas();
  const fontStyle = {
    color: color ?? palette.text,
    fontFamily: fontFamilies[weight],
    fontSize: size * scale,
    letterSpacing: tracking * scale,
  };
  return <Text allowFontScaling={false} style={[fontStyle, style]} {...textProps} />;
}

/** One line that is anchored at `x`, centred on `y` and scaled down to fit `maxWidth`. */
export function CardText({
  x = CARD_GUTTER,
  y,
  maxWidth = CARD_CONTENT_WIDTH,
  align = 'left',
  size,
  superscript,
  style,
  ...spanProps
}) {
  const { scale } = useCardCanvas();
  const [textWidth, setTextWidth] = useState(0);
  const { alignItems, anchorFraction } = ALIGNMENTS[align];
  const lineHeight = size * LINE_HEIGHT_FACTOR * scale;
  const boxStyle = {
    position: 'absolute',
    left: (x - LINE_BOX_WIDTH * anchorFraction) * scale,
    top: y * scale - lineHeight / 2,
    width: LINE_BOX_WIDTH * scale,
    alignItems,
  };
  // A transform does not change the layout, so one measurement is final.
  const fitStyle = {
    flexDirection: 'row',
    alignItems: 'flex-start',
    transform: [{ scale: Math.min((maxWidth * scale) / textWidth, 1) }],
    transformOrigin: align,
  };

  return (
    <View style={boxStyle}>
      <View style={fitStyle} onLayout={({ nativeEvent }) => setTextWidth(nativeEvent.layout.width)}>
        <CardSpan size={size} style={[{ lineHeight }, style]} {...spanProps} />
        {Boolean(superscript) && (
          <CardSpan
            {...spanProps}
            size={size * SUPERSCRIPT_SIZE_FACTOR}
            style={{ lineHeight: lineHeight * SUPERSCRIPT_HEIGHT_FACTOR }}
          >
            {superscript}
          </CardSpan>
        )}
      </View>
    </View>
  );
}
