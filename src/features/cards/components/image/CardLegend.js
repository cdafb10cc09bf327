import { Circle } from 'react-native-svg';
import { CARD_GUTTER } from '../../cardLayout';
import { CardLayer, useCardCanvas } from './CardCanvas';
import { CardText } from './CardText';

/** `items` is `[{ label, color }]`, in columns of `itemWidth` from `x`. */
export function CardLegend({ items, x = CARD_GUTTER, itemWidth = 72 }) {
  const { format } = useCardCanvas();
  const getItemX = (index) => x + index * itemWidth;
  return (
    <>
      <CardLayer>
        {items.map(({ color }, index) => (
          <Circle key={index} cx={getItemX(index) + 4.5} cy={format.legendY} r={4.5} fill={color} />
        ))}
      </CardLayer>
      {items.map(({ label }, index) => (
        <CardText
          key={index}
          x={getItemX(index) + 14}
          y={format.legendY}
          size={12}
          weight={500}
          maxWidth={itemWidth - 20}
        >
          {label}
        </CardText>
      ))}
    </>
  );
}
