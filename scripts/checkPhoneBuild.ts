import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../package.json';
import {
  assertBytecodeSize,
  assertPackagesLinked,
  assertReleaseSources,
  formatMegabytes,
} from './phoneBuildRules';

const PLATFORMS = ['android', 'ios'] as const;
type PhonePlatform = (typeof PLATFORMS)[number];

const PROJECT_ROOT = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build', 'phone');

const resolvePackageFile = (packageName: string, ...segments: string[]) =>
  path.join(PROJECT_ROOT, 'node_modules', packageName, ...segments);

const EXPO_CLI = resolvePackageFile('expo', 'bin', 'cli');
const AUTOLINKING_CLI = resolvePackageFile('expo', 'bin', 'autolinking');
const REACT_NATIVE_CLI = resolvePackageFile('react-native', 'cli.js');

const HERMES_COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Returns the standard output. On failure, the error's message includes the standard error. */
function runCommand(executable: string, commandArguments: string[]): string {
  return execFileSync(executable, commandArguments, {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

const runNode = (...commandArguments: string[]) => runCommand(process.execPath, commandArguments);

function runAutolinking<Result>(command: string, platform: string): Result {
  return JSON.parse(runNode(AUTOLINKING_CLI, command, '--platform', platform, '--json'));
}

function checkAutolinking(platform: PhonePlatform): void {
  const { duplicates } = runAutolinking<{ duplicates: { name: string }[] }>('verify', platform);
  if (duplicates.length > 0) {
    throw new Error(`Native packages are installed twice: ${duplicates.map(({ name }) => name).join(', ')}`);
  }

  const libraries = runAutolinking<{ dependencies: object }>('react-native-config', platform);
  const { modules } = runAutolinking<{ modules: { packageName: string }[] }>(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  );
  const linkedNames = new Set([
    ...Object.keys(libraries.dependencies),
    ...modules.map(({ packageName }) => packageName),
  ]);

  const nativePackageNames = Object.keys(dependencies).filter(
    (name) => name !== 'react-native' && existsSync(resolvePackageFile(name, 'android')),
  );
  const localModuleNames = readdirSync(path.join(PROJECT_ROOT, 'modules')).filter((name) =>
    existsSync(path.join(PROJECT_ROOT, 'modules', name, platform)),
  );
  assertPackagesLinked([...nativePackageNames, ...localModuleNames], [...linkedNames]);
  console.log(`${platform}: ${linkedNames.size} native packages linked`);
}

function checkCodegen(platform: PhonePlatform, outputDirectory: string): void {
  const codegenDirectory = path.join(outputDirectory, 'codegen');
  runNode(REACT_NATIVE_CLI, 'codegen', '--platform', platform, '--outputPath', codegenDirectory);

  const entries = readdirSync(codegenDirectory, { recursive: true, withFileTypes: true });
  const fileCount = entries.filter((entry) => entry.isFile()).length;
  if (fileCount === 0) throw new Error(`Codegen wrote no files to ${codegenDirectory}.`);
  console.log(`${platform}: codegen wrote ${fileCount} files`);
}

/** Bundles as Gradle and Xcode do for a release, and returns the bundle's path. */
function checkBundle(platform: PhonePlatform, outputDirectory: string): string {
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const options = {
    '--platform': platform,
    '--dev': 'false',
    '--minify': 'false',
    '--entry-file': path.join(PROJECT_ROOT, 'index.js'),
    '--bundle-output': bundlePath,
    '--sourcemap-output': sourceMapPath,
    '--assets-dest': path.join(outputDirectory, 'assets'),
  };
  runNode(EXPO_CLI, 'export:embed', ...Object.entries(options).flat());

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  assertReleaseSources(sources, PROJECT_ROOT);
  console.log(`${platform}: ${sources.length} modules bundled, none of them development code`);
  return bundlePath;
}

function checkBytecode(platform: PhonePlatform, bundlePath: string): void {
  const compiler = HERMES_COMPILERS[process.platform];
  if (!compiler) throw new Error(`hermes-compiler has no binary for process.platform "${process.platform}".`);

  const bytecodePath = `${bundlePath}.hbc`;
  const compilerArguments = ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath];
  runCommand(resolvePackageFile('hermes-compiler', 'hermesc', compiler), compilerArguments);

  const { size } = statSync(bytecodePath);
  console.log(`${platform}: Hermes bytecode is ${formatMegabytes(size)}`);
  assertBytecodeSize(size);
}

try {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  for (const platform of PLATFORMS) {
    const outputDirectory = path.join(OUTPUT_DIRECTORY, platform);
    mkdirSync(outputDirectory, { recursive: true });
    checkAutolinking(platform);
    checkCodegen(platform, outputDirectory);
    checkBytecode(platform, checkBundle(platform, outputDirectory));
  }
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
