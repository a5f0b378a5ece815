jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

require('react-native-reanimated').setUpTests();
require('@shopify/flash-list/jestSetup');
// The default of 1 s is too short on a busy machine.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 15_000 });
