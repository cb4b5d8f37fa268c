import type { OutlineKind } from '../../domain/outlines';
import { mapPalettes } from '../../styles/mapPalettes';
import type { Theme } from '../../styles/theme';

/** The fill of each ring and the stroke of each line. The sea has the color of a lake. */
export type ShapeColors = Record<OutlineKind, string>;

export const STROKE_WIDTHS: Record<OutlineKind, number> = {
  land: 1,
  lake: 1,
  river: 1.5,
  stateLine: 1,
  countryLine: 1.5,
};

export function getShapeColors({ scheme, colors }: Theme): ShapeColors {
  return {
    land: colors.mapLand,
    lake: colors.mapWater,
    river: mapPalettes[scheme].river,
    stateLine: colors.mapBoundary,
    countryLine: mapPalettes[scheme].countryBoundary,
  };
}
