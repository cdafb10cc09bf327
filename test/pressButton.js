import { fireEvent, screen } from '@testing-library/react-native';
import { NATIVE_DISMISSAL_MS } from './FakeModal';
import { advanceTime } from './renderApp';

// Longer than a sheet's enter or exit animation.
const SETTLE_DURATION_MS = 300;

/** Waits for the control with `role` and the accessible `name`, presses it and lets its effects run. */
export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(SETTLE_DURATION_MS);
  // The dismissal starts once React has committed the hidden sheet, after the first advance.
  await advanceTime(NATIVE_DISMISSAL_MS);
}

export function pressButton(name) {
  return pressControl('button', name);
}
