import { onlineManager } from '@tanstack/react-query';
import { format } from 'node:util';

require('react-native-reanimated').setUpTests();
require('@shopify/flash-list/jestSetup');
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// Reanimated logs the first for every dependency array in the bottom sheet's own hooks. The bottom
// sheet logs the second because the test renderer has no native view handles.
const IGNORED_WARNING =
  /Dependencies should only be used on the web|Couldn't find the scrollable node handle id/;

let consoleMessages = [];

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  consoleMessages = [];
  for (const level of ['warn', 'error']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...values) => consoleMessages.push(format(...values)));
  }
});

afterEach(() => {
  expect(consoleMessages.filter(message => !IGNORED_WARNING.test(message))).toEqual([]);
});
