import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { encodeOpaquePng } from './encodeOpaquePng';
import { ICON_SVGS } from './iconArtwork';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Pinyon/Images.xcassets';
const ANDROID_DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const LEGACY_ICON_DP = 48;
const ADAPTIVE_LAYER_DP = 108;
const LAUNCH_LOGO_DP = 128;
const IOS_ICON_PX = 1024;

const renderSvg = (svg: string, widthPx: number) =>
  new Resvg(svg, { fitTo: { mode: 'width', value: widthPx }, font: { loadSystemFonts: false } }).render();

function writeImage(outputPath: string, png: Buffer): void {
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, png);
  console.log(outputPath);
}

function writeTransparentImage(outputPath: string, svg: string, widthPx: number): void {
  writeImage(outputPath, renderSvg(svg, widthPx).asPng());
}

function writeIosIcon(fileName: string, svg: string): void {
  const { pixels, width, height } = renderSvg(svg, IOS_ICON_PX);
  writeImage(`${IOS_ASSETS}/AppIcon.appiconset/${fileName}`, encodeOpaquePng(pixels, width, height));
}

for (const [density, scale] of Object.entries(ANDROID_DENSITY_SCALES)) {
  const pathPrefix = `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher`;
  const layerPx = ADAPTIVE_LAYER_DP * scale;
  writeTransparentImage(`${pathPrefix}.png`, ICON_SVGS.round, LEGACY_ICON_DP * scale);
  writeTransparentImage(`${pathPrefix}_background.png`, ICON_SVGS.adaptiveBackground, layerPx);
  writeTransparentImage(`${pathPrefix}_foreground.png`, ICON_SVGS.adaptiveForeground, layerPx);
  writeTransparentImage(`${pathPrefix}_monochrome.png`, ICON_SVGS.adaptiveMonochrome, layerPx);
}
writeTransparentImage(
  `${ANDROID_RESOURCES}/drawable-xxxhdpi/launch_logo.png`,
  ICON_SVGS.round,
  LAUNCH_LOGO_DP * ANDROID_DENSITY_SCALES.xxxhdpi,
);

writeIosIcon('icon.png', ICON_SVGS.square);
writeIosIcon('icon-dark.png', ICON_SVGS.squareDark);
writeIosIcon('icon-tinted.png', ICON_SVGS.squareGrayscale);
for (const scale of [2, 3]) {
  const outputPath = `${IOS_ASSETS}/LaunchLogo.imageset/logo@${scale}x.png`;
  writeTransparentImage(outputPath, ICON_SVGS.round, LAUNCH_LOGO_DP * scale);
}
writeTransparentImage('src/assets/images/launch-logo.png', ICON_SVGS.round, LAUNCH_LOGO_DP * 3);
