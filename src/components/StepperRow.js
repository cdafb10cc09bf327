import { ListRow } from './ListRow';
import { Stepper } from './Stepper';

/** A ListRow whose control is a Stepper. `label` replaces `title` for screen readers. */
export function StepperRow({
  leading,
  title,
  caption,
  minHeight,
  label = title.toLowerCase(),
  ...stepperProps
}) {
  return (
    <ListRow
      leading={leading}
      title={title}
      caption={caption}
      minHeight={minHeight}
      control={<Stepper label={label} {...stepperProps} />}
    />
  );
}
