import { G, Path } from 'react-native-svg';

import { CANVAS, getNoise, type Placement, type SceneProps } from './canvas';

// Each plant is 100 units high with its base at the origin.
const PINE_HALF = 'M0-100Q4-86 11-77L6-78Q10-65 18-56L10-58Q15-44 24-35L14-37Q19-22 30-12Q15-9 2.5-11V2H0Z';
const GRASS = 'M-8 0Q-14-40-46-66Q-8-50-2-14Q-6-60-14-100Q8-62 5-16Q14-56 44-80Q18-42 12 0Z';
const SHRUB = 'M-92 0a34 34 0 0 1 24-52a44 44 0 0 1 62-30a40 40 0 0 1 62 30a34 34 0 0 1 34 52Z';

function getTransform([x, y, height]: Placement): string {
  return `translate(${x} ${y}) scale(${height / 100})`;
}

export function Pines({ palette, placements }: SceneProps & { placements: readonly Placement[] }) {
  return placements.map((placement) => (
    <G key={placement[0]} transform={getTransform(placement)}>
      <Path d={PINE_HALF} fill={palette.foliage} transform="translate(0.6 0) scale(-1 1)" />
      <Path d={PINE_HALF} fill={palette.foliageShade} />
    </G>
  ));
}

interface PlantsProps {
  color: string;
  placements: readonly Placement[];
}

function Plants({ path, color, placements }: PlantsProps & { path: string }) {
  return placements.map((placement) => (
    <Path key={placement[0]} d={path} fill={color} transform={getTransform(placement)} />
  ));
}

export function Grass(props: PlantsProps) {
  return <Plants {...props} path={GRASS} />;
}

export function Shrubs(props: PlantsProps) {
  return <Plants {...props} path={SHRUB} />;
}

interface WoodedRidgeProps {
  color: string;
  /** Returns the y of the ground at `x`. */
  getGroundY(x: number): number;
  /** Returns the mean tree height at `x`; 0 leaves a clearing. */
  getTreeHeight(x: number): number;
  treeSpacing: number;
  bottomY?: number;
}

/** The silhouette of a ridge that is covered in conifers. */
export function WoodedRidge({
  color,
  getGroundY,
  getTreeHeight,
  treeSpacing,
  bottomY = CANVAS.height,
}: WoodedRidgeProps) {
  const halfWidth = treeSpacing / 2;
  const points = Array.from({ length: Math.ceil(CANVAS.width / treeSpacing) + 1 }, (_, index) => {
    const x = index * treeSpacing;
    const height = getTreeHeight(x) * (0.6 + 0.7 * getNoise(x + treeSpacing));
    const getPoint = (widthShare: number, heightShare: number) => {
      const pointX = x + widthShare * halfWidth;
      return `${pointX.toFixed(1)} ${(getGroundY(pointX) - heightShare * height).toFixed(1)}`;
    };
    return [
      getPoint(-1, 0),
      getPoint(-0.4, 0.42),
      getPoint(-0.7, 0.38),
      getPoint(0, 1),
      getPoint(0.7, 0.38),
      getPoint(0.4, 0.42),
    ].join(' ');
  });
  return <Path d={`M0 ${bottomY}L${points.join(' ')}V${bottomY}Z`} fill={color} />;
}
