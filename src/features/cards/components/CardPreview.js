import { useState } from 'react';
import { View } from 'react-native';
import { createStyles, radius, spacing } from '../../../theme';
import { CARD_WIDTH } from '../cardLayout';
import { MatchCardImage } from './image/MatchCardImage';

const BORDER_WIDTH = 1;

/** Shows the whole card, as large as the remaining space allows. */
export function CardPreview({ label, format, ...imageProps }) {
  const styles = useStyles();
  const [area, setArea] = useState({ width: 0, height: 0 });
  const frameWidth = Math.min(area.width, (area.height * CARD_WIDTH) / format.height);
  const width = Math.floor(frameWidth) - 2 * BORDER_WIDTH;

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={styles.area}
      onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}
    >
      {width > 0 && (
        <View style={styles.frame}>
          <MatchCardImage width={width} format={format} {...imageProps} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.xs,
  },
  frame: {
    borderRadius: radius.md,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    overflow: 'hidden',
  },
}));
