import { yupResolver } from '@hookform/resolvers/yup';
import { parseRupees } from '@toli/domain';
import { useController, useForm } from 'react-hook-form';
import { object, string } from 'yup';
import {
  Avatar,
  BottomSheet,
  Button,
  FormTextField,
  SegmentedControl,
  Text,
  useSheet,
} from '../../../components';
import { amountField, formatAmountInput } from '../costForm';

const MODE_OPTIONS = [
  { value: 'fixed', label: 'Fixed amount' },
  { value: 'full', label: 'The whole cost' },
];

const fixedAmountField = amountField
  .required('Enter the amount they cover.')
  .test('positive', 'Enter more than ₹0.', (text) => parseRupees(text) !== 0);

const resolver = yupResolver(
  object({
    mode: string(),
    amount: string().when('mode', { is: 'fixed', then: () => fixedAmountField }),
  }),
);

/** Edits what `player` covers. `sponsor` is undefined for a new sponsor. */
export function SponsorSheet({ player, sponsor, onSave, onRemove }) {
  const { closeSheet } = useSheet();
  const { control, handleSubmit } = useForm({
    resolver,
    defaultValues: {
      mode: sponsor?.mode ?? 'fixed',
      amount: formatAmountInput(sponsor?.amountPaise),
    },
  });
  const { field: modeField } = useController({ control, name: 'mode' });

  const submitForm = handleSubmit(({ mode, amount }) => {
    const amountPaise = mode === 'fixed' ? parseRupees(amount) : null;
    closeSheet();
    onSave({ membershipId: player.id, mode, amountPaise });
  });

  function handleRemove() {
    closeSheet();
    onRemove();
  }

  return (
    <BottomSheet
      leading={<Avatar player={player} size={44} />}
      title={player.name}
      caption="A sponsor pays no share of the rest"
      footer={
        <>
          <Button label="Save sponsor" onPress={submitForm} />
          {sponsor && <Button label="Remove sponsor" variant="secondary" onPress={handleRemove} />}
        </>
      }
    >
      <SegmentedControl
        label="What they cover"
        options={MODE_OPTIONS}
        value={modeField.value}
        onChange={modeField.onChange}
      />
      {modeField.value === 'fixed' ? (
        <FormTextField
          control={control}
          name="amount"
          label="Amount they cover"
          icon="currency-inr"
          inputMode="decimal"
          autoFocus={!sponsor}
          onSubmitEditing={submitForm}
        />
      ) : (
        <Text color="textSubtle">Everyone else plays for free.</Text>
      )}
    </BottomSheet>
  );
}
