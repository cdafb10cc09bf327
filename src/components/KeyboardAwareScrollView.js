import { useEffect, useRef } from 'react';
import { Keyboard, ScrollView, TextInput } from 'react-native';

/** Leaves space under the focused input for one line of its hint or error. */
const INPUT_CLEARANCE = 32;

function scrollToFocusedInput(scrollView) {
  const input = TextInput.State.currentlyFocusedInput();
  if (!input || !scrollView.contains(input)) return;

  const viewport = scrollView.getBoundingClientRect();
  const hiddenHeight = input.getBoundingClientRect().bottom + INPUT_CLEARANCE - viewport.bottom;
  if (hiddenHeight <= 0) return;

  const scrollOffset = viewport.top - scrollView.getInnerViewRef().getBoundingClientRect().top;
  scrollView.scrollTo({ y: scrollOffset + hiddenHeight });
}

/** Keeps its focused input visible when the keyboard shrinks it, which iOS does not do itself. */
export function KeyboardAwareScrollView(scrollViewProps) {
  const scrollViewRef = useRef(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollToFocusedInput(scrollViewRef.current),
    );
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" {...scrollViewProps} />
  );
}
