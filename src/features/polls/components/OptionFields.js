import { POLL_LIMITS } from '@toli/domain';
import { useFieldArray } from 'react-hook-form';
import { Button, Column, FieldLabel, FormTextField, IconButton } from '../../../components';

// An edit of one option can resolve the error of another, such as a duplicate.
const OPTION_RULES = { deps: ['options'] };

export function OptionFields({ control }) {
  const { fields, append, remove } = useFieldArray({ control, name: 'options' });
  const canRemove = fields.length > POLL_LIMITS.minOptionCount;

  return (
    <Column gap="sm">
      <FieldLabel>Options</FieldLabel>
      {fields.map((field, index) => (
        <FormTextField
          key={field.id}
          control={control}
          name={`options.${index}.label`}
          rules={OPTION_RULES}
          label={`Option ${index + 1}`}
          placeholder={`Option ${index + 1}`}
          isLabelHidden
          action={
            canRemove && (
              <IconButton
                icon="close"
                label={`Remove option ${index + 1}`}
                color="textSubtle"
                onPress={() => remove(index)}
              />
            )
          }
        />
      ))}
      {fields.length < POLL_LIMITS.maxOptionCount && (
        <Button
          label="Add an option"
          icon="plus"
          variant="secondary"
          isSmall
          onPress={() => append({ label: '' })}
        />
      )}
    </Column>
  );
}
