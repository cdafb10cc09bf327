import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { useSheet } from './SheetProvider';
import { FormTextField } from './TextField';

/**
 * Asks for one name, which the yup `schema` validates. It closes, then calls `onSubmit(name)`.
 * The remaining props go to the text field.
 */
export function NameSheet({
  title,
  caption,
  submitLabel = 'Save name',
  schema,
  initialName = '',
  onSubmit,
  ...fieldProps
}) {
  const { closeSheet } = useSheet();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(object({ name: schema })),
    defaultValues: { name: initialName },
  });

  const submitForm = handleSubmit(({ name }) => {
    closeSheet();
    onSubmit(name);
  });

  return (
    <BottomSheet
      title={title}
      caption={caption}
      footer={<Button label={submitLabel} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="name"
        autoCapitalize="words"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submitForm}
        {...fieldProps}
      />
    </BottomSheet>
  );
}
