import { XMLParser } from 'fast-xml-parser';
import { strFromU8, unzipSync } from 'fflate';
import { existsSync, readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../../package.json';

const ANDROID_DIRECTORY = path.resolve(__dirname, '../../../android');
const NODE_MODULES_DIRECTORY = path.resolve(
  ANDROID_DIRECTORY,
  '../../node_modules'
);

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (tagName) => tagName === 'uses-permission',
});

function readProjectFile(relativePath) {
  return readFileSync(path.join(ANDROID_DIRECTORY, relativePath), 'utf8');
}

function listLibraryFiles() {
  return Object.keys(dependencies)
    .map((name) => path.join(NODE_MODULES_DIRECTORY, name, 'android'))
    .filter(existsSync)
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true }).map((file) =>
        path.join(directory, file)
      )
    );
}

/** Covers source manifests and bundled archives, but not what Gradle downloads. */
function readLibraryManifests() {
  const files = listLibraryFiles();
  const sourceManifests = files
    .filter((file) => /src\/main\/AndroidManifest\w*\.xml$/.test(file))
    .map((file) => readFileSync(file, 'utf8'));
  const archivedManifests = files
    .filter((file) => file.endsWith('.aar'))
    .map((file) =>
      strFromU8(unzipSync(readFileSync(file))['AndroidManifest.xml'])
    );
  return [...sourceManifests, ...archivedManifests].map(
    (xml) => parser.parse(xml).manifest
  );
}

function getPermissionName(element) {
  return element['android:name'].replace('android.permission.', '');
}

const appManifest = parser.parse(
  readProjectFile('app/src/main/AndroidManifest.xml')
).manifest;
const removedPermissions = appManifest['uses-permission']
  .filter((element) => element['tools:node'] === 'remove')
  .map(getPermissionName);
const buildScript = readProjectFile('app/build.gradle');

test("with its libraries' manifests, the app has only the permissions that it uses", () => {
  const permissions = [appManifest, ...readLibraryManifests()]
    .flatMap((manifest) => manifest['uses-permission'] ?? [])
    .map(getPermissionName)
    .filter((name) => !removedPermissions.includes(name));

  expect(new Set(permissions)).toEqual(
    new Set([
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WAKE_LOCK',
    ])
  );
});

test.each([
  'ACCESS_FINE_LOCATION',
  'QUERY_ALL_PACKAGES',
  'READ_CONTACTS',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'READ_PHONE_NUMBERS',
  'WRITE_EXTERNAL_STORAGE',
])('no library can add %s, which Google Play bars', (permission) => {
  expect(removedPermissions).toContain(permission);
});

test("cleartext traffic is left to React Native's plugin, which refuses it in release", () => {
  expect(appManifest.application['android:usesCleartextTraffic']).toBe(
    '${usesCleartextTraffic}'
  );
  expect(
    appManifest.application['android:networkSecurityConfig']
  ).toBeUndefined();
  expect(buildScript).not.toContain('usesCleartextTraffic');
});

test('backups are off', () => {
  expect(appManifest.application['android:allowBackup']).toBe('false');
});

test('a device-to-device transfer excludes every private directory', () => {
  const resource = appManifest.application['android:dataExtractionRules'];
  const rules = parser.parse(
    readProjectFile(`app/src/main/res/${resource.slice(1)}.xml`)
  );
  const exclusions = rules['data-extraction-rules']['device-transfer'].exclude;
  expect(exclusions.map(({ domain }) => domain)).toEqual([
    'root',
    'file',
    'database',
    'sharedpref',
  ]);
});

test('a release is signed with a key from the environment, never the debug key', () => {
  expect(buildScript.match(/signingConfig \S+/g)).toEqual([
    'signingConfig signingConfigs.release',
  ]);
  expect(buildScript.match(/Password = .*/g)).toEqual([
    'Password = System.getenv("LUNAS_KEYSTORE_PASSWORD")',
    'Password = System.getenv("LUNAS_KEY_PASSWORD")',
  ]);
});

test('every node_modules path in the build script exists', () => {
  const relativePaths = buildScript.match(
    /(?<=\$nodeModulesDirectory\/)[^"%]+/g
  );
  expect(
    relativePaths.filter(
      (relativePath) =>
        !existsSync(path.join(NODE_MODULES_DIRECTORY, relativePath))
    )
  ).toEqual([]);
});
