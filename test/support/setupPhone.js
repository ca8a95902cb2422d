import { format } from 'node:util';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-sortables', () => ({ ...require('./sortablesMock') }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Console output fails the test. A test that expects some replaces the mock implementation.
let consoleMessages = [];

beforeEach(() => {
  consoleMessages = [];
  for (const method of ['error', 'warn']) {
    jest.spyOn(console, method).mockImplementation((...args) => {
      consoleMessages.push(new Error(`console.${method}: ${format(...args)}`));
    });
  }
});

afterEach(() => {
  if (consoleMessages.length > 0) throw consoleMessages[0];
});
