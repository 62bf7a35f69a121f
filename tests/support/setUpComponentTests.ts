import {setUpTests} from 'react-native-reanimated';

setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The real sheet needs native layout. The library's mock renders its children but not its footer.
jest.mock('@gorhom/bottom-sheet', () => {
  const {createElement, Fragment} = require('react');
  return {
    ...require('@gorhom/bottom-sheet/mock'),
    __esModule: true,
    default: ({children, footerComponent}) =>
      createElement(
        Fragment,
        null,
        children,
        footerComponent && createElement(footerComponent),
      ),
    BottomSheetFooter: ({children}) => children,
  };
});
