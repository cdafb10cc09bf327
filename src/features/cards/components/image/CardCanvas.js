import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { CARD_WIDTH } from '../../cardLayout';

export const CardCanvasContext = createContext(null);

/** Returns `{ format, palette, scale }`. `scale` is the size of a card unit on screen. */
export function useCardCanvas() {
  return useContext(CardCanvasContext);
}

/** An SVG layer over the whole card, in card units. */
export function CardLayer({ children }) {
  const { format, scale } = useCardCanvas();
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg
        width={CARD_WIDTH * scale}
        height={format.height * scale}
        viewBox={`0 0 ${CARD_WIDTH} ${format.height}`}
      >
        {children}
      </Svg>
    </View>
  );
}
