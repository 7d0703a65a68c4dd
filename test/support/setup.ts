jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

const LIBRARY_WARNINGS = [
  // The bottom sheet and the toasts pass dependency arrays to Reanimated hooks.
  '[Reanimated] Dependencies should only be used on the web',
  // The test renderer has no native view tags.
  "Couldn't find the scrollable node handle id!",
];

let consoleMessages = [];

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  consoleMessages = [];
  for (const method of ['error', 'warn']) {
    jest
      .spyOn(console, method)
      .mockImplementation((...parts) => consoleMessages.push(parts.join(' ')));
  }
});

afterEach(() => {
  const isLibraryWarning = (message) => LIBRARY_WARNINGS.some((text) => message.startsWith(text));
  expect(consoleMessages.filter((message) => !isLibraryWarning(message))).toEqual([]);
});
