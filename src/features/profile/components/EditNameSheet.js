import { NameSheet } from '../../../components';
import { displayNameField } from '../../../utils/formFields';

export function EditNameSheet({ displayName, onSave }) {
  function handleSubmit(name) {
    if (name !== displayName) onSave({ displayName: name });
  }

  return (
    <NameSheet
      title="Change your name"
      label="Your name"
      hint="Your groups see it on replies, scorecards and dues."
      autoComplete="name"
      schema={displayNameField}
      initialName={displayName}
      onSubmit={handleSubmit}
    />
  );
}
