import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { useSheet } from './SheetProvider';
import { Text } from './Text';

/** Asks before an action. `onConfirm` is called once the sheet has closed. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Not now',
  isDestructive,
  onConfirm,
}) {
  const { closeSheet, closeAllSheets } = useSheet();

  async function handleConfirm() {
    await closeAllSheets();
    onConfirm();
  }

  return (
    <BottomSheet
      title={title}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={handleConfirm}
          />
          <Button label={cancelLabel} variant="secondary" onPress={closeSheet} />
        </>
      }
    >
      <Text color="textSubtle">{message}</Text>
    </BottomSheet>
  );
}
