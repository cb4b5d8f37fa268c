import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { fitContainer } from 'react-native-zoom-toolkit';

import { getPhotoLabel, type Photo } from '../../domain/photo';
import { spacing } from '../../styles/metrics';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

/** Applies until the image reports its size. */
const DEFAULT_ASPECT_RATIO = 4 / 3;

/** Falls back to the smaller sizes, which the grid has cached, when the large one does not load. */
export function ViewerImage({ photo, isCurrent }: { photo: Photo; isCurrent: boolean }) {
  const frame = useSafeAreaFrame();
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
  const [failureCount, setFailureCount] = useState(0);
  const url = [...new Set([photo.largeUrl, photo.mediumUrl, photo.thumbUrl])][failureCount];
  const size = fitContainer(aspectRatio, frame);

  return (
    <View aria-hidden={!isCurrent} style={[styles.frame, size]}>
      {url === undefined ? (
        <>
          <Icon icon={ImageOff} color="textSecondary" size={40} />
          <Text color="textSecondary">Couldn’t load this photo</Text>
        </>
      ) : (
        <Image
          accessible
          accessibilityLabel={getPhotoLabel(photo)}
          source={url}
          placeholder={{ uri: photo.mediumUrl }}
          placeholderContentFit="contain"
          contentFit="contain"
          cachePolicy="memory-disk"
          allowDownscaling={false}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          onError={() => setFailureCount(failureCount + 1)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', gap: spacing.md },
});
