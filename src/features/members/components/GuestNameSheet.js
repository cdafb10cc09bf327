import { NameSheet } from '../../../components';
import { buildTextField } from '../../../utils/formFields';

const schema = buildTextField('Enter the guest’s name.');

/** A NameSheet that calls `onSubmit` with `{ guestName }`. */
export function GuestNameSheet({ onSubmit, ...sheetProps }) {
  return (
    <NameSheet
      label="Guest’s name"
      hint="You reply and track dues for them."
      schema={schema}
      onSubmit={(guestName) => onSubmit({ guestName })}
      {...sheetProps}
    />
  );
}
