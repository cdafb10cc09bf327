import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { ConfirmSheet } from './ConfirmSheet';
import { useSheet } from './SheetProvider';

/** Asks before a screen with unsaved input closes. Returns `allowClose`, to call after saving. */
export function useDiscardGuard(isDirty) {
  const navigation = useNavigation();
  const { openSheet } = useSheet();
  const isCloseAllowedRef = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    const closeScreen = () => navigation.dispatch(data.action);
    if (isCloseAllowedRef.current) {
      closeScreen();
      return;
    }
    openSheet(
      <ConfirmSheet
        title="Discard your changes?"
        message="What you entered here isn’t saved yet."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={closeScreen}
      />,
    );
  });

  return function allowClose() {
    isCloseAllowedRef.current = true;
  };
}
