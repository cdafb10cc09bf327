import { Text } from '../../../components';

/** For example "Rate **10.46**". */
export function LabeledValue({ label, value, ...textProps }) {
  return (
    <Text variant="caption" color="textSubtle" numberOfLines={1} {...textProps}>
      {label}{' '}
      <Text color="textDefault" weight={600}>
        {value}
      </Text>
    </Text>
  );
}
