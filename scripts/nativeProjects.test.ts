import { isAscii } from 'node:buffer';
import { spawnSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { XMLValidator } from 'fast-xml-parser';

import appManifest from '../app.json';
import packageManifest from '../package.json';
import { darkPalette, lightPalette } from '../src/styles/palettes';

const ANDROID_MAIN = 'android/app/src/main';
const XCODE_PROJECT = 'ios/Pinyon.xcodeproj/project.pbxproj';

const readText = (filePath: string) => readFileSync(filePath, 'utf8');
const findCaptures = (text: string, pattern: RegExp) => [...text.matchAll(pattern)].map((match) => match[1]);

describe('native projects', () => {
  const xmlPaths = [ANDROID_MAIN, 'ios/Pinyon'].flatMap((directory) =>
    readdirSync(directory, { recursive: true })
      .filter((name) => /\.(xml|plist|xcprivacy|storyboard)$/.test(name))
      .map((name) => path.join(directory, name)),
  );

  it.each(xmlPaths)('%s is well-formed XML', (xmlPath) => {
    expect(XMLValidator.validate(readText(xmlPath))).toBe(true);
  });

  it.each([
    [`${ANDROID_MAIN}/java/app/pinyon/MainActivity.kt`, /getMainComponentName\(\): String = "(.+)"/g],
    ['ios/Pinyon/AppDelegate.swift', /reactNativeFactoryModuleName: String \{ "(.+)" \}/g],
  ])('%s starts the component named in app.json', (sourcePath, pattern) => {
    expect(findCaptures(readText(sourcePath), pattern)).toEqual([appManifest.name]);
  });

  it('package.json and Xcode have the version in app.json', () => {
    const xcodeVersions = findCaptures(readText(XCODE_PROJECT), /MARKETING_VERSION = (.+);/g);
    expect([packageManifest.version, ...xcodeVersions]).toEqual(Array(3).fill(appManifest.version));
  });

  it('Xcode links the font and each data file that is read at run time', () => {
    const linkedPaths = findCaptures(readText(XCODE_PROJECT), /path = "\.\.\/(src\/assets\/.+?)"/g);
    const expectedPaths = ['src/assets/data', 'src/assets/fonts']
      .flatMap((directory) => readdirSync(directory).map((name) => `${directory}/${name}`))
      .filter((filePath) => /\/fonts\/|\/(sites|towns|outlines)\.json$/.test(filePath));
    expect(linkedPaths.sort()).toEqual(expectedPaths.sort());
  });

  it.each(['sites.json', 'towns.json', 'outlines.json'])('%s is ASCII, as its reader requires', (name) => {
    expect(isAscii(readFileSync(`src/assets/data/${name}`))).toBe(true);
  });

  it('Android declares only the network and foreground location permissions', () => {
    const manifest = readText(`${ANDROID_MAIN}/AndroidManifest.xml`);
    expect(findCaptures(manifest, /"android\.permission\.(\w+)" \/>/g)).toEqual([
      'INTERNET',
      'ACCESS_NETWORK_STATE',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
    ]);
  });

  it('iOS allows no cleartext traffic', () => {
    const plist = readText('ios/Pinyon/Info.plist');
    expect(findCaptures(plist, /<key>NSAllows\w+<\/key>\s*<(\w+)\/>/g)).toEqual(['false', 'false']);
  });

  it.each([
    ['values', lightPalette],
    ['values-night', darkPalette],
  ])('the Android colors in %s equal the palette', (directory, palette) => {
    const colors = findCaptures(readText(`${ANDROID_MAIN}/res/${directory}/colors.xml`), /(#\w{6})/g);
    expect(colors).toEqual([palette.background, palette.primary]);
  });

  it('the iOS launch backgrounds equal the palettes', () => {
    const { colors } = JSON.parse(readText('ios/Pinyon/Images.xcassets/Background.colorset/Contents.json'));
    const hexColors = colors.map(({ color: { components } }) =>
      `#${components.red}${components.green}${components.blue}`.replaceAll('0x', ''),
    );
    expect(hexColors).toEqual([lightPalette.background, darkPalette.background]);
  });

  it('the App Store icon has no alpha channel', () => {
    const colorTypeOffset = 25;
    const png = readFileSync('ios/Pinyon/Images.xcassets/AppIcon.appiconset/icon.png');
    expect(png[colorTypeOffset]).toBe(2);
  });
});

describe('write-maps-key.sh', () => {
  let projectRoot;
  let outputPath;

  beforeEach(() => {
    projectRoot = mkdtempSync(path.join(tmpdir(), 'pinyon build '));
    outputPath = path.join(projectRoot, 'Pinyon.app', 'GoogleMapsApiKey.txt');
    for (const scriptPath of ['ios/scripts/write-maps-key.sh', 'scripts/printBuildSetting.js']) {
      cpSync(scriptPath, path.join(projectRoot, scriptPath));
    }
  });

  afterEach(() => rmSync(projectRoot, { recursive: true }));

  const runBuildPhase = (variables = {}) =>
    spawnSync(path.join(projectRoot, 'ios/scripts/write-maps-key.sh'), {
      encoding: 'utf8',
      env: {
        PATH: process.env.PATH,
        NODE_BINARY: process.execPath,
        PROJECT_DIR: path.join(projectRoot, 'ios'),
        SCRIPT_OUTPUT_FILE_0: outputPath,
        ...variables,
      },
    });

  it('stops the build and names the variable when .env is the unfilled example', () => {
    cpSync('.env.example', path.join(projectRoot, '.env'));

    const { status, stderr } = runBuildPhase();

    expect(status).toBe(1);
    expect(stderr).toContain('error: Set GOOGLE_MAPS_IOS_API_KEY');
    expect(existsSync(outputPath)).toBe(false);
  });

  it.each(['GOOGLE_MAPS_IOS_API_KEY=file-key\n', 'GOOGLE_MAPS_IOS_API_KEY="file-key"\r\n'])(
    'writes the key from the .env line %j',
    (line) => {
      writeFileSync(path.join(projectRoot, '.env'), line);
      runBuildPhase();
      expect(readText(outputPath)).toBe('file-key');
    },
  );

  it('prefers the environment to .env', () => {
    writeFileSync(path.join(projectRoot, '.env'), 'GOOGLE_MAPS_IOS_API_KEY=file-key\n');
    runBuildPhase({ GOOGLE_MAPS_IOS_API_KEY: 'shell-key' });
    expect(readText(outputPath)).toBe('shell-key');
  });
});

describe('allow-development-server.sh', () => {
  let toolDirectory;

  // The stand-in for macOS's plutil prints its arguments.
  beforeEach(() => {
    toolDirectory = mkdtempSync(path.join(tmpdir(), 'pinyon-tools-'));
    writeFileSync(path.join(toolDirectory, 'plutil'), '#!/bin/sh\nprintf %s "$*"\n', { mode: 0o755 });
  });

  afterEach(() => rmSync(toolDirectory, { recursive: true }));

  it.each([
    ['Debug', '-replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES Pinyon.app/Info.plist'],
    ['Release', ''],
  ])('in a %s build passes plutil the arguments %j', (configuration, expectedArguments) => {
    const { status, stdout } = spawnSync('ios/scripts/allow-development-server.sh', {
      encoding: 'utf8',
      env: {
        PATH: toolDirectory,
        CONFIGURATION: configuration,
        SCRIPT_INPUT_FILE_0: 'Pinyon.app/Info.plist',
      },
    });
    expect([status, stdout]).toEqual([0, expectedArguments]);
  });
});
