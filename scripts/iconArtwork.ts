import { darkPalette, lightPalette } from '../src/styles/palettes';

// All shapes lie on the 108-unit canvas of an Android adaptive icon. A launcher shows the central 72 units,
// and only the central circle of radius 33 survives every mask.

const COLORS = {
  skyTop: '#0A8A90',
  skyBottom: lightPalette.primary,
  ridge: '#00646F',
  ground: '#044E59',
  trunk: '#B9855A',
  foliage: '#9BE3B4',
  foliageShade: '#45B58E',
  tent: lightPalette.favorite,
  tentHighlight: '#FFD05A',
  doorway: '#06343C',
};

const TRUNK_PATH = 'M63 75 C65.5 69 62.5 64 63.5 55 L68 55 C67.5 63 70.5 68 70.5 75 Z';

/** A pinyon has a squat, rounded crown. Each tier is `[centerX, baseY, halfWidth, height]`, lowest first. */
const CROWN_TIERS = [
  [65.5, 59, 18, 17],
  [64.5, 49, 15, 15],
  [63.5, 39.5, 10.5, 11.5],
] as const;

const TENT_PATH = 'M46 46 L65 75 H27 Z';
const TENT_LEFT_PATH = 'M46 46 V75 H27 Z';
const DOORWAY_PATH = 'M46 58 C47 65 49.5 71 53 76 H39 C42.5 71 45 65 46 58 Z';

function buildTierPath([centerX, baseY, halfWidth, height]: (typeof CROWN_TIERS)[number]): string {
  const lobeCount = Math.round(halfWidth / 3.6);
  const lobeWidth = (2 * halfWidth) / lobeCount;
  const lobes = `q${-lobeWidth * 0.4} 4 ${-lobeWidth} 0 `.repeat(lobeCount);
  const upperEdge = `q${halfWidth * 0.3} ${-height * 0.6} ${halfWidth} ${-height} q${halfWidth * 0.7} ${height * 0.4} ${halfWidth} ${height}`;
  return `M${centerX - halfWidth} ${baseY} ${upperEdge} ${lobes}Z`;
}

const drawRoundedShape = (path: string, color: string, strokeWidth = 1.6) =>
  `<path d="${path}" fill="${color}" stroke="${color}" stroke-width="${strokeWidth}" stroke-linejoin="round"/>`;

/** Draws the pine and the tent in white, with a black gap around each shape that overlaps another. */
function drawSilhouette(): string {
  const drawSeparatedShape = (path: string) =>
    drawRoundedShape(path, '#000', 4.4) + drawRoundedShape(path, '#FFF');
  return [
    `<path d="${TRUNK_PATH}" fill="#FFF"/>`,
    ...CROWN_TIERS.map((tier) => drawSeparatedShape(buildTierPath(tier))),
    drawSeparatedShape(TENT_PATH),
    `<path d="${DOORWAY_PATH}" fill="#000"/>`,
  ].join('');
}

function drawTier(tier: (typeof CROWN_TIERS)[number]): string {
  const path = buildTierPath(tier);
  return `<g transform="translate(0 1.5)">${drawRoundedShape(path, COLORS.foliageShade)}</g>${drawRoundedShape(path, COLORS.foliage)}`;
}

function drawCampsite(): string {
  return [
    `<path d="${TRUNK_PATH}" fill="${COLORS.trunk}"/>`,
    ...CROWN_TIERS.map(drawTier),
    drawRoundedShape(TENT_PATH, COLORS.tent),
    `<clipPath id="leftHalf"><rect width="46" height="108"/></clipPath>`,
    `<g clip-path="url(#leftHalf)">${drawRoundedShape(TENT_LEFT_PATH, COLORS.tentHighlight)}</g>`,
    `<path d="${DOORWAY_PATH}" fill="${COLORS.doorway}"/>`,
  ].join('');
}

/** Shrinks the subject into the safe circle. */
const fitSubject = (shapes: string) =>
  `<g transform="translate(54 54) scale(0.9) translate(-54.5 -54)">${shapes}</g>`;

const BACKGROUND = `
  <linearGradient id="sky" x1="0" y1="18" x2="0" y2="70" gradientUnits="userSpaceOnUse">
    <stop stop-color="${COLORS.skyTop}"/><stop offset="1" stop-color="${COLORS.skyBottom}"/>
  </linearGradient>
  <rect width="108" height="108" fill="url(#sky)"/>
  <path d="M0 62 H14 L19 57 H31 L37 64 H80 L85 60 H97 L108 66 V108 H0 Z" fill="${COLORS.ridge}"/>
  <path d="M0 76 Q54 65 108 76 V108 H0 Z" fill="${COLORS.ground}"/>`;

const FOREGROUND = fitSubject(drawCampsite());

const createSvg = (viewBox: string, content: string) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${content}</svg>`;

const createAdaptiveLayer = (content: string) => createSvg('0 0 108 108', content);
const createVisibleArea = (content: string) => createSvg('18 18 72 72', content);
const fillCanvas = (color: string) => `<rect width="108" height="108" fill="${color}"/>`;

export const ICON_SVGS = {
  adaptiveBackground: createAdaptiveLayer(BACKGROUND),
  adaptiveForeground: createAdaptiveLayer(FOREGROUND),
  adaptiveMonochrome: createAdaptiveLayer(
    `<mask id="subject">${fitSubject(drawSilhouette())}</mask><g mask="url(#subject)">${fillCanvas('#FFF')}</g>`,
  ),
  round: createVisibleArea(
    `<clipPath id="circle"><circle cx="54" cy="54" r="36"/></clipPath><g clip-path="url(#circle)">${BACKGROUND}${FOREGROUND}</g>`,
  ),
  square: createVisibleArea(BACKGROUND + FOREGROUND),
  squareDark: createVisibleArea(fillCanvas(darkPalette.background) + FOREGROUND),
  squareGrayscale: createVisibleArea(fillCanvas('#000') + fitSubject(drawSilhouette())),
};
