import { yupResolver } from '@hookform/resolvers/yup';
import { getMinOverCount, isInningsClosed, MAX_OVER_COUNT } from '@toli/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import {
  BottomSheet,
  Button,
  Column,
  FieldLabel,
  FormTextField,
  Stepper,
  useSheet,
} from '../../../../components';
import { runsField } from '../../countFields';

const resolver = yupResolver(object({ target: runsField.min(1, 'At least 1.') }));

export function RevisionSheet({ session }) {
  const { state } = session;
  const { closeSheet } = useSheet();
  const [overCount, setOverCount] = useState(state.rules.overCount);
  const { control, handleSubmit } = useForm({
    resolver,
    defaultValues: { target: String(state.revisedTarget ?? '') },
  });
  const hasTarget = state.innings.length === 2 || isInningsClosed(state);

  const submitForm = handleSubmit(({ target }) => {
    const event = { type: 'overs_revised', payload: { overCount, target } };
    if (!session.recordEvents([event]).violation) closeSheet();
  });

  return (
    <BottomSheet
      title={hasTarget ? 'Revise overs or target' : 'Revise overs'}
      caption="For rain, or when time is short"
      footer={<Button label="Save changes" onPress={submitForm} />}
    >
      <Column gap="sm">
        <FieldLabel>Overs</FieldLabel>
        <Stepper
          label="overs"
          value={overCount}
          min={getMinOverCount(state)}
          max={MAX_OVER_COUNT}
          onChange={setOverCount}
        />
      </Column>
      {hasTarget && (
        <FormTextField
          control={control}
          name="target"
          label="Runs to win"
          placeholder={String(state.innings[0].runs + 1)}
          hint="Leave it empty to chase the first innings’ total."
          inputMode="numeric"
          onSubmitEditing={submitForm}
        />
      )}
    </BottomSheet>
  );
}
