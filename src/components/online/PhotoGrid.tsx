import { Image } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getPhotoLabel, type Photo } from '../../domain/photo';
import { iconSizes, radii } from '../../styles/metrics';
import { photoPalette } from '../../styles/photoPalette';
import { createThemedStyles } from '../../styles/theme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { MosaicLayout } from './MosaicLayout';
import { Skeleton, SkeletonShape } from './Skeleton';

const COLLAPSED_TILE_COUNT = 6;
const FADE_DURATION_MS = 150;

interface PhotoGridProps {
  photos: Photo[];
  onOpenPhoto(photos: Photo[], index: number): void;
  onImageError(photo: Photo): void;
}

export function PhotoGrid({ photos, onOpenPhoto, onImageError }: PhotoGridProps) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const visiblePhotos = isExpanded ? photos : photos.slice(0, COLLAPSED_TILE_COUNT);

  const tiles = visiblePhotos.map((photo, index) => {
    const isExpander = visiblePhotos.length < photos.length && index === visiblePhotos.length - 1;
    return (
      <Touchable
        key={photo.photoId}
        aria-label={isExpander ? `Show all ${photos.length} photos` : getPhotoLabel(photo)}
        onPress={() => (isExpander ? setIsExpanded(true) : onOpenPhoto(photos, index))}
        style={styles.tile}
      >
        <Icon icon={ImageIcon} color="textSecondary" size={iconSizes.lg} />
        <Image
          testID={`photo-${photo.photoId}`}
          source={photo.mediumUrl}
          placeholder={{ uri: photo.thumbUrl }}
          placeholderContentFit="cover"
          contentFit="cover"
          cachePolicy="memory-disk"
          transition={FADE_DURATION_MS}
          accessibilityLabel=""
          onError={() => onImageError(photo)}
          style={StyleSheet.absoluteFill}
        />
        {isExpander && (
          <View style={[StyleSheet.absoluteFill, styles.expander]}>
            <Text variant="sheetTitle" isCapped style={styles.hiddenCount}>
              +{photos.length - index}
            </Text>
          </View>
        )}
      </Touchable>
    );
  });

  return <MosaicLayout tiles={tiles} />;
}

export function PhotoGridSkeleton() {
  const styles = useStyles();
  const tiles = Array.from({ length: COLLAPSED_TILE_COUNT }, (_, index) => (
    <SkeletonShape key={index} style={styles.tile} />
  ));
  return (
    <Skeleton label="Loading photos">
      <MosaicLayout tiles={tiles} />
    </Skeleton>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tag,
    overflow: 'hidden',
    backgroundColor: colors.surfaceVariant,
  },
  expander: { alignItems: 'center', justifyContent: 'center', backgroundColor: photoPalette.tileScrim },
  hiddenCount: { color: photoPalette.onTileScrim },
}));
