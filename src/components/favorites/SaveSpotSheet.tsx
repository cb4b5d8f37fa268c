import MapPin from 'lucide-react-native/icons/map-pin';

import type { Coordinate } from '../../domain/geo';
import { formatCoordinate } from '../../domain/labels';
import { useAppDispatch } from '../../hooks/useStore';
import { addWaypoint } from '../../store/favoritePersistence';
import { IconBadge } from '../common/IconBadge';
import { ListRow } from '../common/ListRow';
import { SpotNameSheet } from './SpotNameSheet';

interface SaveSpotSheetProps {
  coordinate: Coordinate;
  isOpen: boolean;
  /** Also called after a save, before `onSaved`. */
  onClose(): void;
  onSaved(id: string): void;
}

/** Names `coordinate` and saves it as a custom waypoint. */
export function SaveSpotSheet({ coordinate, isOpen, onClose, onSaved }: SaveSpotSheetProps) {
  const dispatch = useAppDispatch();

  async function saveSpot(name: string) {
    const id = await dispatch(addWaypoint(coordinate, name));
    onClose();
    onSaved(id);
  }

  return (
    <SpotNameSheet
      title="Save this spot"
      initialName=""
      isOpen={isOpen}
      onClose={onClose}
      onSubmit={saveSpot}
    >
      <ListRow
        leading={<IconBadge icon={MapPin} size={44} />}
        title={formatCoordinate(coordinate)}
        subtitle="Your spot · not a verified free site"
      />
    </SpotNameSheet>
  );
}
