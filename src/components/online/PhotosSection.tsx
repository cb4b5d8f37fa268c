import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';

import type { OnlineSite } from '../../domain/onlineSite';
import { FLICKR_NOTICE, type Photo } from '../../domain/photo';
import { useOnlineResource } from '../../hooks/useOnlineResource';
import { useAppSelector } from '../../hooks/useStore';
import { onlineApi } from '../../store/onlineApi';
import { SectionCard } from '../common/SectionCard';
import { Text } from '../common/Text';
import { PhotoGrid, PhotoGridSkeleton } from './PhotoGrid';
import { SectionState } from './SectionState';

const NO_PHOTOS_NOTICE = { icon: ImageOff, message: 'No photos for this spot', canRetry: true };
const FAILED_NOTICE = { ...NO_PHOTOS_NOTICE, hint: 'The signal is weak or Flickr isn’t answering.' };
const NO_KEY_NOTICE = { icon: ImageOff, message: 'Photos are unavailable in this version of Pinyon' };

interface PhotosSectionProps {
  site: OnlineSite;
  onOpenPhoto(photos: Photo[], index: number): void;
}

export function PhotosSection(props: PhotosSectionProps) {
  return (
    <SectionCard title="Photos nearby" caption="Flickr">
      <PhotosContent key={props.site.id} {...props} />
    </SectionCard>
  );
}

function PhotosContent({ site: { lat, lon }, onOpenPhoto }: PhotosSectionProps) {
  const isOnline = useAppSelector((state) => state.connectivity.isOnline);
  const search = useOnlineResource(onlineApi.endpoints.photos, { site: { lat, lon } });

  // An image that failed to load gets another attempt when the connection returns.
  const [brokenIds, setBrokenIds] = useState<string[]>([]);
  const [wasOnline, setWasOnline] = useState(isOnline);
  if (wasOnline !== isOnline) {
    setWasOnline(isOnline);
    if (isOnline) setBrokenIds([]);
  }

  const photos = search.value?.filter(({ photoId }) => !brokenIds.includes(photoId)) ?? [];
  const hasPhotos = photos.length > 0;
  const imageFailure = isOnline ? 'failed' : 'offline';
  const failure = search.failure ?? (!hasPhotos && search.value?.length ? imageFailure : null);

  function retry() {
    setBrokenIds([]);
    search.retry();
  }

  const notice = (
    <Text variant="caption" color="textSecondary">
      {FLICKR_NOTICE}
    </Text>
  );

  return (
    <SectionState
      subject="photos"
      state={{ ...search, failure, retry }}
      skeleton={
        <>
          <PhotoGridSkeleton />
          {notice}
        </>
      }
      emptyNotice={NO_PHOTOS_NOTICE}
      failureNotices={{ notConfigured: NO_KEY_NOTICE, failed: hasPhotos ? undefined : FAILED_NOTICE }}
      content={
        hasPhotos ? (
          <>
            <PhotoGrid
              photos={photos}
              onOpenPhoto={onOpenPhoto}
              onImageError={({ photoId }) => setBrokenIds((ids) => [...ids, photoId])}
            />
            {notice}
          </>
        ) : null
      }
    />
  );
}
