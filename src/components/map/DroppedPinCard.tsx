import MapPin from 'lucide-react-native/icons/map-pin';
import Star from 'lucide-react-native/icons/star';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';

import type { Coordinate } from '../../domain/geo';
import { formatCoordinate } from '../../domain/labels';
import { IconBadge } from '../common/IconBadge';
import { IconButton } from '../common/IconButton';
import { SaveSpotSheet } from '../favorites/SaveSpotSheet';
import { MapCardButtons, MapCardHeader } from './MapCardParts';

interface DroppedPinCardProps {
  coordinate: Coordinate;
  onSaved(id: string): void;
  onListNearbySites(): void;
  onClose(): void;
}

export function DroppedPinCard({ coordinate, onSaved, onListNearbySites, onClose }: DroppedPinCardProps) {
  const [isSaveSheetOpen, setIsSaveSheetOpen] = useState(false);
  return (
    <>
      <MapCardHeader
        leading={<IconBadge icon={MapPin} size={48} />}
        title="Dropped pin"
        subtitle={formatCoordinate(coordinate)}
        trailing={<IconButton icon={X} label="Close" color="textSecondary" onPress={onClose} />}
      />
      <MapCardButtons
        secondary={{ label: 'Save spot', icon: Star, onPress: () => setIsSaveSheetOpen(true) }}
        primary={{ label: 'Nearby sites', onPress: onListNearbySites }}
      />
      <SaveSpotSheet
        coordinate={coordinate}
        isOpen={isSaveSheetOpen}
        onClose={() => setIsSaveSheetOpen(false)}
        onSaved={onSaved}
      />
    </>
  );
}
