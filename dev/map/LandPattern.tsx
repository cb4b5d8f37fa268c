import type { MapLook } from './mapLooks';

export const LAND_PATTERN_FILL = 'url(#preview-land)';

const TEXTURE_SIZE = 512;
const GRID_SIZE = 128;

/** Each matrix gives the noise one color and takes its opacity from the red channel. */
const TEXTURES = {
  imagery: {
    frequency: 0.008,
    colorMatrix: '0 0 0 0 .47  0 0 0 0 .41  0 0 0 0 .28  2.6 0 0 0 -1',
    type: 'fractalNoise',
  },
  relief: {
    frequency: 0.014,
    colorMatrix: '0 0 0 0 .42  0 0 0 0 .47  0 0 0 0 .33  -1 0 0 0 .36',
    type: 'turbulence',
  },
};

/** Defines `LAND_PATTERN_FILL`. The grid shows movement at zooms where no outline is in view. */
export function LandPattern({ look, hasGrid }: { look: MapLook; hasGrid: boolean }) {
  const texture = look.texture && TEXTURES[look.texture];
  const size = texture ? TEXTURE_SIZE : GRID_SIZE;
  return (
    <svg aria-hidden width={0} height={0} style={{ position: 'absolute' }}>
      <pattern id="preview-land" width={size} height={size} patternUnits="userSpaceOnUse">
        <rect width={size} height={size} fill={look.shapeColors.land} />
        {texture ? (
          <>
            <filter id="preview-texture" x={0} y={0} width={1} height={1} colorInterpolationFilters="sRGB">
              <feTurbulence
                type={texture.type}
                baseFrequency={texture.frequency}
                numOctaves={5}
                stitchTiles="stitch"
              />
              <feColorMatrix values={texture.colorMatrix} />
            </filter>
            <rect width={size} height={size} filter="url(#preview-texture)" />
          </>
        ) : (
          hasGrid && (
            <path
              d={`M0.5 ${size}V0.5H${size}`}
              fill="none"
              stroke={look.shapeColors.stateLine}
              opacity={0.3}
            />
          )
        )}
      </pattern>
    </svg>
  );
}
