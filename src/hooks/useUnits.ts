import type { Units } from '../domain/preferences';
import { useAppSelector } from './useStore';

export function useUnits(): Units {
  return useAppSelector((state) => state.settings.preferences.units);
}
