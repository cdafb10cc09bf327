import { useMemo, useRef, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// iOS drops whatever is presented between `onModalHide` and `onDismiss`. Android has no `onDismiss`.
const HIDE_EVENT_NAME = Platform.OS === 'ios' ? 'onDismiss' : 'onModalHide';

/** A closing sheet keeps its element, so that its content does not change as it slides out. */
function replaceElement(stack, key, element) {
  const [bottomSheet, ...pushedSheets] = stack.sheets;
  if (!stack.isVisible || bottomSheet.key !== key) return stack;
  if (!element) return { ...stack, isVisible: false };
  return { ...stack, sheets: [{ key, element }, ...pushedSheets] };
}

/** Returns SheetProvider's state, the `controls` of useSheet, and the event handlers of its Modal. */
export function useSheetStack() {
  // `sheets` outlives `isVisible` by the exit animation.
  const [stack, setStack] = useState({ sheets: [], isVisible: false });
  const [status, setStatus] = useState('entering');
  const lastKeyRef = useRef(0);
  const isPresentedRef = useRef(false);
  const hideListenersRef = useRef([]);

  const controls = useMemo(() => {
    function createSheet(element, key = ++lastKeyRef.current) {
      Keyboard.dismiss();
      return { element, key };
    }
    return {
      openSheet(element) {
        const sheet = createSheet(element);
        setStack({ sheets: [sheet], isVisible: true });
        return sheet.key;
      },
      updateSheet: (key, element) => setStack((current) => replaceElement(current, key, element)),
      pushSheet(element, key) {
        const sheet = createSheet(element, key);
        setStack(({ sheets, isVisible }) => ({
          sheets: isVisible ? [...sheets.filter((other) => other.key !== key), sheet] : [sheet],
          isVisible: true,
        }));
      },
      closeSheet: () =>
        setStack((current) =>
          current.sheets.length > 1
            ? { ...current, sheets: current.sheets.slice(0, -1) }
            : { ...current, isVisible: false },
        ),
      async closeAllSheets() {
        setStack((current) => ({ ...current, isVisible: false }));
        if (isPresentedRef.current) {
          await new Promise((resolve) => hideListenersRef.current.push(resolve));
        }
      },
    };
  }, []);

  function handleWillShow() {
    isPresentedRef.current = true;
  }

  function handleHide() {
    isPresentedRef.current = false;
    setStack((current) => (current.isVisible ? current : { sheets: [], isVisible: false }));
    setStatus('entering');
    for (const listener of hideListenersRef.current.splice(0)) listener();
  }

  const modalHandlers = {
    onModalWillShow: handleWillShow,
    onModalShow: () => setStatus('shown'),
    [HIDE_EVENT_NAME]: handleHide,
  };
  return { ...stack, status, controls, modalHandlers };
}
