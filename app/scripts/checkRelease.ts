// Runs every step of a release build that needs neither Xcode nor the Android SDK.

import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  mkdtempSync,
  readFileSync,
  readdirSync,
  rmSync,
  statSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { dependencies } from '../package.json';

const APP_DIRECTORY = path.resolve(__dirname, '..');
const ROOT_DIRECTORY = path.resolve(APP_DIRECTORY, '..');
const NODE_MODULES_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules');
const HERMES_COMPILER_PATH = path.join(
  NODE_MODULES_DIRECTORY,
  'hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc'
);

const PLATFORMS = ['ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];

const BYTES_PER_MB = 1_000_000;

/** Relative to the repository root. */
const SHIPPED_PATH_PATTERN =
  /^(app\/(index\.js$|app\.json$|src\/)|core\/src\/|((app|core)\/)?node_modules\/)/;

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

function runReactNative(commandArguments: string[]): string {
  const cliPath = path.join(NODE_MODULES_DIRECTORY, 'react-native/cli.js');
  return execFileSync(process.execPath, [cliPath, ...commandArguments], {
    cwd: APP_DIRECTORY,
    encoding: 'utf8',
  });
}

function hasNativeCode(packageName: string): boolean {
  const fileNames = readdirSync(path.join(NODE_MODULES_DIRECTORY, packageName));
  return (
    packageName !== 'react-native' &&
    fileNames.some((fileName) => fileName.endsWith('.podspec'))
  );
}

function checkAutolinking(): void {
  const config = JSON.parse(runReactNative(['config'])) as AutolinkingConfig;
  const nativePackages = Object.keys(dependencies).filter(hasNativeCode);
  for (const packageName of nativePackages) {
    for (const platform of PLATFORMS) {
      assert.ok(
        config.dependencies[packageName]?.platforms[platform],
        `${packageName} is not autolinked on ${platform}`
      );
    }
  }
  console.log(
    `autolinking: ${nativePackages.length} libraries on both platforms`
  );
}

function checkCodegen(outputDirectory: string): void {
  runReactNative([
    'codegen',
    '--platform=all',
    `--outputPath=${outputDirectory}`,
  ]);
  console.log('codegen: generated for both platforms');
}

function checkBundleSources(platform: Platform, sourceMapPath: string): void {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {
    sources: string[];
  };
  const unexpectedPaths = sources
    // The bundler's generated modules have a name and no path.
    .filter((source) => path.isAbsolute(source))
    .map((source) => path.relative(ROOT_DIRECTORY, source))
    .filter((source) => !SHIPPED_PATH_PATTERN.test(source));
  assert.ok(
    unexpectedPaths.length === 0,
    `The ${platform} bundle holds development code: ${unexpectedPaths.join(', ')}`
  );
}

/** Passes Metro and Hermes the same options as the Gradle and Xcode builds. */
function checkBundle(platform: Platform, outputDirectory: string): void {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, `${platform}.hbc`);

  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    '--reset-cache',
    '--max-workers=2',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  checkBundleSources(platform, sourceMapPath);

  execFileSync(HERMES_COMPILER_PATH, [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  const sizeMb = statSync(bytecodePath).size / BYTES_PER_MB;
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB of Hermes bytecode`);
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'lunas-release-'));
try {
  checkAutolinking();
  checkCodegen(temporaryDirectory);
  for (const platform of PLATFORMS) {
    checkBundle(platform, temporaryDirectory);
  }
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
