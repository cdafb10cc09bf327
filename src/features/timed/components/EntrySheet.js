import { yupResolver } from '@hookform/resolvers/yup';
import { getEngine } from '@toli/domain';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { BottomSheet, Button, FieldError, FormTextField, Row, useSheet } from '../../../components';
import { clockField } from '../timedFields';
import { getCurrentClock } from '../timedSession';

const resolver = yupResolver(object({ clock: clockField }));

/**
 * Records an event of `type`, or corrects or removes `entry`. `children` are the fields behind
 * `payload`, and the sheet adds the minute. With `isOptional`, Skip replaces Remove.
 */
export function EntrySheet({
  session,
  entry,
  type,
  payload,
  noun,
  hasClock = true,
  isOptional = false,
  children,
  ...sheetProps
}) {
  const { state } = session;
  const { closeSheet } = useSheet();
  const initialClock = entry ? entry.clock : getCurrentClock(session);
  const { control, formState, handleSubmit, setError } = useForm({
    resolver,
    defaultValues: { clock: initialClock ?? '' },
  });

  const submitForm = handleSubmit(({ clock }) => {
    const event = { id: entry?.id, type, payload: { ...payload, clock } };
    const violation = getEngine(state.sport).findViolation(state, event);
    if (violation) {
      setError('root', { message: violation });
      return;
    }
    closeSheet();
    if (entry) session.amendEvent(entry.id, event.payload);
    else session.recordEvents([event]);
  });

  function removeEntry() {
    closeSheet();
    session.voidEvents([entry.id]);
  }

  return (
    <BottomSheet
      title={`${entry ? 'Edit' : 'Add'} ${noun}`}
      footer={
        <>
          <FieldError message={formState.errors.root?.message} />
          <Row>
            {isOptional && (
              <Button label="Skip" variant="secondary" isFlexible onPress={closeSheet} />
            )}
            {entry && !isOptional && (
              <Button label="Remove" variant="danger" isFlexible onPress={removeEntry} />
            )}
            <Button
              label={`Save ${noun}`}
              isFlexible
              isLoading={formState.isSubmitting}
              onPress={submitForm}
            />
          </Row>
        </>
      }
      {...sheetProps}
    >
      {children}
      {hasClock && (
        <FormTextField
          control={control}
          name="clock"
          label="Minute"
          placeholder="Optional, like 12 or 45+2"
          icon="timer-outline"
          // The phone keypad is the only numeric one with a plus sign on both platforms.
          inputMode="tel"
          autoComplete="off"
          selectTextOnFocus
          onSubmitEditing={submitForm}
        />
      )}
    </BottomSheet>
  );
}
