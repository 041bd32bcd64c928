import assert from 'node:assert/strict';
import { posix } from 'node:path';
import { test } from 'node:test';
import plist from 'plist';
import { parseProject } from './pbxproj.js';
import { exists, KINDS, readBytes, readJson, readText } from './project.js';

const APP = 'ios/CheckInScanner';

const info = plist.parse(readText(`${APP}/Info.plist`));
const { objects } = parseProject(readText(`${APP}.xcodeproj/project.pbxproj`));

const all = (isa) => Object.values(objects).filter((object) => object.isa === isa);
const filesIn = (phase) =>
  all(phase)[0].files.map((id) => posix.join('ios', objects[objects[id].fileRef].path));
const setting = (name) => [
  ...new Set(all('XCBuildConfiguration').flatMap(({ buildSettings }) => buildSettings[name] ?? [])),
];

test('every id in the Xcode project names one of its objects', () => {
  const ids = JSON.stringify(objects).match(/\b[0-9A-F]{24}\b/g);
  assert.deepEqual(
    ids.filter((id) => !objects[id]),
    [],
  );
});

test('every source and resource that Xcode builds is on disk', () => {
  for (const path of [...filesIn('PBXSourcesBuildPhase'), ...filesIn('PBXResourcesBuildPhase')]) {
    assert.ok(exists(path), path);
  }
});

test('the three tones are copied into the app', () => {
  assert.deepEqual(
    filesIn('PBXResourcesBuildPhase').filter((path) => path.endsWith('.wav')),
    KINDS.map((kind) => `assets/tones/raw/${kind}.wav`),
  );
});

test('the app explains the camera and the local network, and asks for nothing else', () => {
  const usages = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usages, ['NSCameraUsageDescription', 'NSLocalNetworkUsageDescription']);
  for (const key of usages) assert.match(info[key], /ticket/i);
});

test('plain HTTP to the internet is refused', () => {
  assert.deepEqual(info.NSAppTransportSecurity, {
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

test("Async Storage's folder is excluded from backups at launch", () => {
  const delegate = readText(`${APP}/AppDelegate.swift`);
  assert.match(delegate, /-> Bool \{\s+excludeStorageFromBackups\(\)/);
  assert.match(delegate, /"async-storage"[^]+isExcludedFromBackup = true/);

  // The library ships compiled, with its strings in UTF-16.
  const library = readBytes(
    'node_modules/@react-native-async-storage/async-storage/apple-frameworks/' +
      'SharedAsyncStorage.xcframework/ios-arm64/SharedAsyncStorage.framework/SharedAsyncStorage',
  );
  assert.ok(library.includes('/async-storage/databases/', 0, 'utf16le'), 'the folder has moved');
});

test('the scene delegate named in Info.plist is compiled and starts the app', () => {
  const { UISceneConfigurations } = info.UIApplicationSceneManifest;
  const [{ UISceneDelegateClassName }] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const source = `${APP}/${UISceneDelegateClassName.split('.').at(-1)}.swift`;
  assert.ok(filesIn('PBXSourcesBuildPhase').includes(source));
  assert.ok(readText(source).includes(`withModuleName: "${readJson('app.json').name}"`));
});

test('the icon font is registered', () => {
  const [font] = info.UIAppFonts;
  assert.ok(exists(`node_modules/@react-native-vector-icons/material-design-icons/fonts/${font}`));
});

test('the project and the Podfile target the iOS version that the barcode scanner needs', () => {
  const needed = readText(
    'node_modules/react-native-vision-camera-barcode-scanner/VisionCameraBarcodeScanner.podspec',
  ).match(/:ios => ([\d.]+)/)[1];
  assert.deepEqual(setting('IPHONEOS_DEPLOYMENT_TARGET'), [needed]);
  assert.ok(
    readText('ios/Podfile').includes(`oldest_ios = '${needed}'\nplatform :ios, oldest_ios`),
  );
});

test("every pod target is raised, after React Native's own step that misses resource bundles", () => {
  assert.match(
    readText('ios/Podfile'),
    /react_native_post_install\([^]+generated_projects\.flat_map\(&:targets\)[^]+_TARGET'\] = oldest_ios/,
  );
});

test("the privacy manifest discloses ML Kit's metrics, none of them tied to a person", () => {
  const privacy = plist.parse(readText(`${APP}/PrivacyInfo.xcprivacy`));
  const kinds = privacy.NSPrivacyCollectedDataTypes.filter(
    (kind) => !kind.NSPrivacyCollectedDataTypeLinked && !kind.NSPrivacyCollectedDataTypeTracking,
  ).map((kind) => kind.NSPrivacyCollectedDataType.replace('NSPrivacyCollectedDataType', ''));
  assert.deepEqual(kinds, [
    'DeviceID',
    'PerformanceData',
    'OtherDiagnosticData',
    'ProductInteraction',
  ]);
});

test("the guide gives React Native's own range of Node versions", () => {
  const { node } = readJson('node_modules/react-native/package.json').engines;
  assert.ok(readText('docs/phone-builds.md').includes(node), node);
});

test('the name and the version are those of app.json and package.json', () => {
  assert.equal(info.CFBundleDisplayName, readJson('app.json').displayName);
  assert.deepEqual(setting('MARKETING_VERSION'), [readJson('package.json').version]);
});

test('the app icon is 1024 pixels square with no alpha channel, as the App Store requires', () => {
  const folder = `${APP}/Images.xcassets/AppIcon.appiconset`;
  const png = readBytes(`${folder}/${readJson(`${folder}/Contents.json`).images[0].filename}`);
  const RGB = 2;
  assert.deepEqual([png.readUInt32BE(16), png.readUInt32BE(20), png[25]], [1024, 1024, RGB]);
});
