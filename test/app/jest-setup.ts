import '@testing-library/react-native/dont-cleanup-after-each';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { View } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// React Native's preset uses `jest.fn(Date.now)`, which records each of React's many calls.
performance.now = Date.now;

// React Native's mock of a view lacks this method.
View.prototype.getBoundingClientRect = () => ({ x: 0, y: 0, width: 0, height: 0 });

setUpTests();
configure({ asyncUtilTimeout: 10_000 });
// The automatic cleanup first yields to the event loop, where timers render outside act().
afterEach(cleanupAsync);
