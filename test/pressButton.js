import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from './renderApp';

// Longer than a sheet's enter or exit animation.
const SETTLE_DURATION_MS = 300;

/** Waits for the button whose accessible name is `name`, presses it and lets its effects run. */
export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(SETTLE_DURATION_MS);
}
