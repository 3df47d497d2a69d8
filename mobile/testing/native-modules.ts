import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock('@notifee/react-native', () => {
  const mock = require('@notifee/react-native/jest-mock');
  mock.default.getInitialNotification.mockResolvedValue(null);
  return mock;
});
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
// Metro reads the library's source. In its CommonJS build, the gestures do not become worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  require('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

configure({ asyncUtilTimeout: 10_000 });

// The query cache tidies up after five minutes, which Jest would wait for before it exits.
timeoutManager.setTimeoutProvider({
  setTimeout: (action, delay) => setTimeout(action, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval,
  clearInterval,
});
