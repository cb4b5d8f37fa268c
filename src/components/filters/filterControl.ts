import type { FilterSettings } from '../../domain/filterSettings';

export interface FilterControlProps {
  /** The filters as edited so far. They take effect on Apply. */
  draft: FilterSettings;
  onChange(changes: Partial<FilterSettings>): void;
}
