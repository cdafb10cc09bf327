import { Column, Text } from '../../../components';

/** A limit or a usage count over its `caption`. `variant` is the typography token of `value`. */
export function PlanFigure({ value, caption, variant = 'title' }) {
  return (
    <Column>
      <Text variant={variant}>{value}</Text>
      <Text variant="caption" color="textSubtle">
        {caption}
      </Text>
    </Column>
  );
}
