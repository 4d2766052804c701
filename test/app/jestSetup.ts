import { configure } from '@testing-library/react-native';

// The library's own Jest set-up.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 10_000 });
