import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { useAppDispatch } from '../../hooks/useStore';
import { clearOnlineCache } from '../../store/onlineApi';
import { toastShown } from '../../store/toastSlice';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';

/** Confirms in a sheet, then reports the result in a toast. */
export function ClearCacheRow() {
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = () => setIsConfirming(false);

  async function clearCache() {
    closeSheet();
    try {
      await dispatch(clearOnlineCache());
      dispatch(toastShown({ message: 'Cached online data cleared' }));
    } catch {
      dispatch(toastShown({ message: 'Couldn’t clear all of the cached data. Try again.' }));
    }
  }

  return (
    <>
      <ListRow
        title="Clear cached online data"
        subtitle="Routes, weather, photos and trails"
        leading={<Icon icon={Trash} color="primary" />}
        onPress={() => setIsConfirming(true)}
      />
      <Sheet title="Clear cached data?" isOpen={isConfirming} onClose={closeSheet}>
        <Text>
          Saved routes, weather, photos, trails and OpenStreetMap tiles will need a connection to load again.
        </Text>
        <Text color="textSecondary">Favorites, notes and settings are kept.</Text>
        <Button label="Clear cache" variant="destructive" onPress={() => void clearCache()} />
        <Button label="Cancel" variant="tonal" onPress={closeSheet} />
      </Sheet>
    </>
  );
}
