import '@testing-library/react-native/dont-cleanup-after-each';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// React Native's preset uses `jest.fn(Date.now)`, which records each of React's many calls.
performance.now = Date.now;

setUpTests();
configure({ asyncUtilTimeout: 10_000 });
// The automatic cleanup first yields to the event loop, where timers render outside act().
afterEach(cleanupAsync);
