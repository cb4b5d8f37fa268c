import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();
configure({ asyncUtilTimeout: 20_000 });

// The test renderer has no native views, and a bottom sheet warns when its scroll view has no handle.
Object.defineProperty(require('react-native'), 'findNodeHandle', { value: () => 1 });
