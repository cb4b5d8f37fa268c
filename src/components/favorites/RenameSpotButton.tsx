import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';

import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { renameWaypoint } from '../../store/favoritePersistence';
import { IconButton } from '../common/IconButton';
import { SpotNameSheet } from './SpotNameSheet';

/** Renders nothing unless `id` names a saved custom waypoint. */
export function RenameSpotButton({ id }: { id: string }) {
  const dispatch = useAppDispatch();
  const name = useAppSelector((state) => state.favorites.waypointsById[id]?.name);
  const [isOpen, setIsOpen] = useState(false);
  if (name === undefined) return null;

  async function renameSpot(newName: string) {
    await dispatch(renameWaypoint(id, newName));
    setIsOpen(false);
  }

  return (
    <>
      <IconButton icon={Pencil} label="Rename spot" color="primary" onPress={() => setIsOpen(true)} />
      <SpotNameSheet
        title="Rename spot"
        initialName={name}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onSubmit={renameSpot}
      />
    </>
  );
}
