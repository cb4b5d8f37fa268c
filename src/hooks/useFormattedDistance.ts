import { getDistanceMi, type Coordinate } from '../domain/geo';
import { formatDistance } from '../domain/units';
import { selectOrigin } from '../store/browseSelectors';
import { useAppSelector } from './useStore';

/** Returns the straight-line distance from the chosen area or the position, or `null` without either. */
export function useFormattedDistance(destination: Coordinate): string | null {
  return useAppSelector((state) => {
    const origin = selectOrigin(state);
    return origin && formatDistance(getDistanceMi(origin, destination), state.settings.preferences.units);
  });
}
