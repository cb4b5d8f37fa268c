import type { LandscapePalette } from '../../styles/landscapePalettes';

/** Every scene is drawn in these coordinates. Site Detail covers the lowest 24 units and may crop the sides. */
export const CANVAS = { width: 430, height: 280 } as const;

export interface SceneProps {
  palette: LandscapePalette;
}

/** The position of a plant's base and the plant's height. */
export type Placement = readonly [x: number, y: number, height: number];

/** Closes `outline`, which runs from the left edge to the right edge, along the bottom of the canvas. */
export function closeTerrain(outline: string): string {
  return `${outline}V${CANVAS.height}H0Z`;
}

/** Returns a repeatable pseudo-random number in [0, 1) for `seed`. */
export function getNoise(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;
}
