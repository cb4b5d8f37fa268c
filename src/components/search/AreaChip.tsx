import MapPin from 'lucide-react-native/icons/map-pin';
import X from 'lucide-react-native/icons/x';

import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { areaCleared } from '../../store/browseSlice';
import { Chip } from '../common/Chip';

/** Names the chosen area, and removes it when pressed. */
export function AreaChip({ isFloating = false }: { isFloating?: boolean }) {
  const dispatch = useAppDispatch();
  const area = useAppSelector((state) => state.browse.chosenArea);
  if (area === null) return null;
  return (
    <Chip
      label={`Near ${area.label}`}
      aria-label={`Near ${area.label}, remove`}
      icon={MapPin}
      trailingIcon={X}
      isSelected
      isFloating={isFloating}
      onPress={() => dispatch(areaCleared())}
    />
  );
}
