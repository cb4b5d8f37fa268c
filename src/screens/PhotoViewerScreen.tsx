import { useCallback } from 'react';

import { PhotoViewer } from '../components/online/PhotoViewer';
import type { StackScreenProps } from './routes';

export function PhotoViewerScreen({ navigation, route }: StackScreenProps<'PhotoViewer'>) {
  const handleClose = useCallback(() => navigation.goBack(), [navigation]);
  return <PhotoViewer {...route.params} onClose={handleClose} />;
}
