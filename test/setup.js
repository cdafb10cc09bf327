import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native/Libraries/Modal/Modal', () => ({
  default: jest.requireActual('./FakeModal').FakeModal,
}));

// Saturday 1 May 2027, 10:00 local time. Testing Library's async queries advance these timers.
beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 4, 1, 10) }));

configure({ asyncUtilTimeout: 3000 });
