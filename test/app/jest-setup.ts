import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

setUpTests();
configure({ asyncUtilTimeout: 10_000 });
// TanStack Query notifies components from a timer, outside the test's own act() calls.
notifyManager.setNotifyFunction(notify => act(notify));
