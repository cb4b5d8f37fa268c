import { cleanupAsync, configure } from '@testing-library/react-native/pure';
import { setUpTests } from 'react-native-reanimated';

jest.mock('@gorhom/bottom-sheet', () => require('./mockBottomSheet'));

setUpTests();
configure({ asyncUtilTimeout: 20_000 });

// The library's own cleanup first yields to the event loop, where a pending timer would render outside `act`.
afterEach(() => cleanupAsync());

// The test renderer has no native views, and a bottom sheet warns when its scroll view has no handle.
Object.defineProperty(require('react-native'), 'findNodeHandle', { value: () => 1 });
