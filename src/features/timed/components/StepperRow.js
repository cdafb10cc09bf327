import { ListRow, Stepper } from '../../../components';

export function StepperRow({
  leading,
  title,
  caption,
  label = title.toLowerCase(),
  ...stepperProps
}) {
  return (
    <ListRow
      leading={leading}
      title={title}
      caption={caption}
      minHeight={62}
      control={<Stepper label={label} {...stepperProps} />}
    />
  );
}
