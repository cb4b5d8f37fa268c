import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { MARKER_SIZE, SELECTED_MARKER_SIZE } from '../src/platform/mapDrawing/markerSizes';
import { darkPalette, lightPalette, type Palette } from '../src/styles/palettes';

const OUTPUT_DIRECTORY = path.join(__dirname, '../src/assets/images/pins');
const SCALE_SUFFIXES = { 1: '', 2: '@2x', 3: '@3x' };

/** Lucide icons (ISC license), in a 24 x 24 view box. */
const ICONS = {
  tent: '<path fill="none" d="M3.5 21 14 3M20.5 21 10 3M15.5 21 12 15l-3.5 6M2 21h20"/>',
  star: '<path stroke-width="1" d="M11.525 2.295a.53.53 0 0 1 .95 0l2.31 4.679a2.12 2.12 0 0 0 1.595 1.16l5.166.756a.53.53 0 0 1 .294.904l-3.736 3.638a2.12 2.12 0 0 0-.611 1.878l.882 5.14a.53.53 0 0 1-.771.56l-4.618-2.428a2.12 2.12 0 0 0-1.973 0L6.396 21.01a.53.53 0 0 1-.77-.56l.881-5.139a2.12 2.12 0 0 0-.611-1.879L2.16 9.795a.53.53 0 0 1 .294-.906l5.165-.755a2.12 2.12 0 0 0 1.597-1.16z"/>',
  flag: '<path transform="translate(1.5 1.8) scale(.92)" d="M4 22V4a1 1 0 0 1 .4-.8A6 6 0 0 1 8 2c3 0 5 2 7.333 2q2 0 3.067-.8A1 1 0 0 1 20 4v10a1 1 0 0 1-.4.8A6 6 0 0 1 16 16c-3 0-5-2-8-2a6 6 0 0 0-4 1.528"/>',
};

interface Drawing {
  size: number;
  /** SVG elements around the origin. */
  elements: string;
}

/** `cornerRatio` is 1 for a circle and smaller for a rounded square. */
function drawPlate(radius: number, fill: string, cornerRatio = 1): string {
  return `<rect x="${-radius}" y="${-radius}" width="${2 * radius}" height="${2 * radius}" rx="${radius * cornerRatio}" fill="${fill}"/>`;
}

function addShadow(elements: string): string {
  return `<g filter="url(#shadow)">${elements}</g>`;
}

function drawIcon(icon: string, size: number, color: string): string {
  return `<g transform="scale(${size / 24}) translate(-12 -12.6)" fill="${color}" stroke="${color}" stroke-width="2.1" stroke-linecap="round" stroke-linejoin="round">${icon}</g>`;
}

function drawMarkers(colors: Palette): Record<string, Drawing> {
  const drawPins = (name: string, icon: string, fill: string, iconColor: string, cornerRatio: number) => ({
    [name]: {
      size: MARKER_SIZE,
      elements:
        addShadow(drawPlate(15, colors.pinBorder, cornerRatio)) +
        drawPlate(13, fill, cornerRatio) +
        drawIcon(icon, 16, iconColor),
    },
    [`${name}-selected`]: {
      size: SELECTED_MARKER_SIZE,
      elements:
        addShadow(drawPlate(26, fill, cornerRatio)) +
        drawPlate(23, colors.pinBorder, cornerRatio) +
        drawPlate(20, fill, cornerRatio) +
        drawIcon(icon, 23, iconColor),
    },
  });
  return {
    ...drawPins('site', ICONS.tent, colors.primary, colors.onPrimary, 1),
    ...drawPins('favorite', ICONS.star, colors.favorite, colors.onFavorite, 1),
    ...drawPins('waypoint', ICONS.flag, colors.favorite, colors.onFavorite, 0.55),
    position: {
      size: MARKER_SIZE,
      elements:
        drawPlate(18, colors.positionHalo) +
        addShadow(drawPlate(9, colors.pinBorder)) +
        drawPlate(6, colors.position),
    },
    area: {
      size: MARKER_SIZE,
      elements: [
        { color: colors.surface, width: 6 },
        { color: colors.text, width: 2.2 },
      ]
        .map(
          ({ color, width }) =>
            `<g fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round"><circle r="10"/><circle r="1.2"/><path d="M0-10v-5M0 10v5M-10 0h-5M10 0h5"/></g>`,
        )
        .join(''),
    },
  };
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [scheme, colors] of Object.entries({ light: lightPalette, dark: darkPalette })) {
  for (const [name, { size, elements }] of Object.entries(drawMarkers(colors))) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-size / 2} ${-size / 2} ${size} ${size}">
      <filter id="shadow" x="-50%" y="-50%" width="200%" height="200%">
        <feDropShadow dx="0" dy="1.5" stdDeviation="1.8" flood-color="${colors.scrim}" flood-opacity="0.3"/>
      </filter>${elements}</svg>`;
    for (const [scale, suffix] of Object.entries(SCALE_SUFFIXES)) {
      const image = new Resvg(svg, {
        fitTo: { mode: 'width', value: size * Number(scale) },
        font: { loadSystemFonts: false },
      });
      writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}-${scheme}${suffix}.png`), image.render().asPng());
    }
  }
}
