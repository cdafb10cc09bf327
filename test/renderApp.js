import { act, render } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../src/App';
import { buildUser } from './factories/users';
import { createFakeServices } from './fakeServices';

/** Runs the timers and promises that are due within `durationMs`. */
export function advanceTime(durationMs = 100) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Starts the whole app at the deep link `path`, signed in as `user` (null is signed out), and
 * returns its services. The other options go to createFakeServices.
 */
export async function renderApp({ path = '', user = buildUser(), ...serviceOptions } = {}) {
  const services = createFakeServices(serviceOptions);
  if (user) {
    // redux-persist serializes each field separately.
    const auth = { token: JSON.stringify('token'), user: JSON.stringify(user) };
    await services.storage.setItem('persist:auth', JSON.stringify(auth));
  }
  Linking.getInitialURL.mockResolvedValue(`toli://${path}`);
  render(<App services={services} />);
  // The stored session, the user's data, the initial link and the first queries load in turn.
  for (let step = 0; step < 4; step += 1) await advanceTime(20);
  return services;
}
