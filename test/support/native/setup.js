/* eslint-env jest */
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// The spy lets `finishFrame` wait for the jobs.
jest.mock('../../../src/utils/afterPaint.js', () => {
  const afterPaint = jest.requireActual('../../../src/utils/afterPaint.js');
  return {
    ...afterPaint,
    startJobAfterPaint: jest.fn(afterPaint.startJobAfterPaint),
  };
});

setUpTests();
configure({ asyncUtilTimeout: 10_000 });
