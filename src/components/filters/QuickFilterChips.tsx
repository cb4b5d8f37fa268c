import { AMENITY_LABELS } from '../../domain/labels';
import { AMENITIES } from '../../domain/site';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { amenityFilterToggled } from '../../store/settingsSlice';
import { ToggleChip } from '../common/Chip';
import { AMENITY_ICONS } from '../sites/amenityIcons';

export function QuickFilterChips() {
  const dispatch = useAppDispatch();
  const filters = useAppSelector((state) => state.settings.filters);
  return AMENITIES.map((amenity) => (
    <ToggleChip
      key={amenity}
      label={AMENITY_LABELS[amenity]}
      icon={AMENITY_ICONS[amenity]}
      isSelected={filters[amenity]}
      isFloating
      onPress={() => dispatch(amenityFilterToggled(amenity))}
    />
  ));
}
