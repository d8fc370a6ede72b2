import { spawnSync } from 'node:child_process';
import {
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseEnv } from 'node:util';
import plist from 'plist';
import xcode from 'xcode';
import { version } from '../../../package.json';

const IOS_DIRECTORY = path.resolve(__dirname, '../../../ios');

function readProjectFile(relativePath) {
  return readFileSync(path.join(IOS_DIRECTORY, relativePath), 'utf8');
}

const info = plist.parse(readProjectFile('Lunas/Info.plist'));
const project = xcode
  .project(path.join(IOS_DIRECTORY, 'Lunas.xcodeproj/project.pbxproj'))
  .parseSync();

/** Runs the build phase against a temporary .env, and returns its exit code. */
function runSettingsValidation(configuration, apiUrl) {
  const phase = Object.values(
    project.hash.project.objects.PBXShellScriptBuildPhase
  ).find(({ name }) => name === '"Validate release settings"');
  const appDirectory = mkdtempSync(path.join(tmpdir(), 'lunas-ios-'));
  const sourceRoot = path.join(appDirectory, 'ios');
  mkdirSync(sourceRoot);
  writeFileSync(path.join(appDirectory, '.env'), `API_URL=${apiUrl}\n`);

  const { status } = spawnSync('sh', ['-c', JSON.parse(phase.shellScript)], {
    env: { ...process.env, CONFIGURATION: configuration, SRCROOT: sourceRoot },
  });
  rmSync(appDirectory, { recursive: true });
  return status;
}

test('Info.plist makes no exception to App Transport Security', () => {
  expect(info).not.toHaveProperty('NSAppTransportSecurity');
});

test('the app can ask for the camera and photos only', () => {
  expect(
    Object.keys(info).filter((key) => key.endsWith('UsageDescription'))
  ).toEqual([
    'NSCameraUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('the privacy manifest declares no tracking', () => {
  const privacy = plist.parse(readProjectFile('Lunas/PrivacyInfo.xcprivacy'));
  expect(privacy.NSPrivacyTracking).toBe(false);
});

test('the example Apple Pay merchant id is in the entitlements', () => {
  const entitlements = plist.parse(readProjectFile('Lunas/Lunas.entitlements'));
  const settings = parseEnv(readProjectFile('../.env.example'));
  expect(entitlements['com.apple.developer.in-app-payments']).toEqual([
    settings.APPLE_PAY_MERCHANT_ID,
  ]);
});

test("the version equals package.json's, which Android uses", () => {
  expect(project.getBuildProperty('MARKETING_VERSION', 'Release')).toBe(
    version
  );
});

test.each([
  ['Release', 'https://api.lender.example', 0],
  ['Release', 'http://127.0.0.1:3000', 1],
  ['Release', '', 1],
  ['Debug', 'http://127.0.0.1:3000', 0],
])(
  'validating a %s build with API_URL=%s exits with %i',
  (configuration, apiUrl, expectedExitCode) => {
    expect(runSettingsValidation(configuration, apiUrl)).toBe(expectedExitCode);
  }
);
