import { MAX_ELEVATION_FT, type FilterSettings } from '../../domain/filterSettings';
import type { Units } from '../../domain/preferences';
import { formatFeet } from '../../domain/units';
import { useUnits } from '../../hooks/useUnits';
import { FilterCard } from './FilterCard';
import type { FilterControlProps } from './filterControl';
import { FilterSlider } from './FilterSlider';

const STEP_FT = 500;

function formatRange({ minElevationFt, maxElevationFt }: FilterSettings, units: Units): string {
  if (minElevationFt === null)
    return maxElevationFt === null ? 'Any' : `Below ${formatFeet(maxElevationFt, units)}`;
  if (maxElevationFt === null) return `Above ${formatFeet(minElevationFt, units)}`;
  return `${formatFeet(minElevationFt, units)} to ${formatFeet(maxElevationFt, units)}`;
}

export function ElevationFilter({ draft, onChange }: FilterControlProps) {
  const units = useUnits();
  const minFt = draft.minElevationFt ?? 0;
  const maxFt = draft.maxElevationFt ?? MAX_ELEVATION_FT;
  const minText = draft.minElevationFt === null ? 'No limit' : formatFeet(minFt, units);
  const maxText = draft.maxElevationFt === null ? 'No limit' : formatFeet(maxFt, units);

  /** Either end of the scale means no limit. */
  function changeRange(newMinFt: number, newMaxFt: number) {
    onChange({
      minElevationFt: newMinFt <= 0 ? null : newMinFt,
      maxElevationFt: newMaxFt >= MAX_ELEVATION_FT ? null : newMaxFt,
    });
  }

  return (
    <FilterCard
      title="Elevation"
      value={formatRange(draft, units)}
      hint="A limit also hides sites whose elevation is not listed."
    >
      <FilterSlider
        label="Lowest elevation"
        value={minFt}
        valueText={minText}
        maximum={MAX_ELEVATION_FT}
        step={STEP_FT}
        startCaption="Lowest"
        endCaption={minText}
        onChange={(valueFt) => changeRange(valueFt, Math.max(maxFt, valueFt + STEP_FT))}
      />
      <FilterSlider
        label="Highest elevation"
        value={maxFt}
        valueText={maxText}
        maximum={MAX_ELEVATION_FT}
        step={STEP_FT}
        startCaption="Highest"
        endCaption={maxText}
        onChange={(valueFt) => changeRange(Math.min(minFt, valueFt - STEP_FT), valueFt)}
      />
    </FilterCard>
  );
}
