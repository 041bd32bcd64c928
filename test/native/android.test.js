import assert from 'node:assert/strict';
import { posix } from 'node:path';
import { test } from 'node:test';
import { XMLParser } from 'fast-xml-parser';
import { exists, KINDS, readJson, readText } from './project.js';

const MAIN = 'android/app/src/main';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});
const readXml = (path) => parser.parse(readText(path), true);
/** Reads a reference such as `@xml/rules`. */
const readResource = (reference) => readXml(`${MAIN}/res/${reference.slice(1)}.xml`);

const { manifest } = readXml(`${MAIN}/AndroidManifest.xml`);
const gradle = readText('android/app/build.gradle');
const activity = readText(`${MAIN}/java/com/checkinscanner/MainActivity.kt`);

/** The names of a manifest's permissions that have the given `tools:node`, or none. */
const permissions = (source, node) =>
  [source['uses-permission'] ?? []]
    .flat()
    .filter((permission) => permission.node === node)
    .map(({ name }) => name.replace('android.permission.', ''));

test('with its libraries, the app asks only for the camera, the network and vibration', () => {
  const fromLibraries = Object.keys(readJson('package.json').devDependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(exists)
    .flatMap((path) => permissions(readXml(path).manifest));
  const merged = new Set([...permissions(manifest), ...fromLibraries]);
  for (const name of permissions(manifest, 'remove')) merged.delete(name);

  assert.deepEqual([...merged].sort(), ['ACCESS_NETWORK_STATE', 'CAMERA', 'INTERNET', 'VIBRATE']);
});

test('app storage is kept out of backups and transfers to a new phone', () => {
  assert.equal(manifest.application.allowBackup, 'false');
  const rules = readResource(manifest.application.dataExtractionRules)['data-extraction-rules'];
  for (const route of ['cloud-backup', 'device-transfer']) {
    const excluded = rules[route].exclude.map(({ domain, path }) => `${domain}:${path}`);
    for (const domain of ['root', 'file', 'database', 'sharedpref']) {
      assert.ok(excluded.includes(`${domain}:.`), `${route} leaves out ${domain}`);
    }
  }
});

test('a release build allows plain HTTP to loopback only', () => {
  const config = readResource(manifest.application.networkSecurityConfig);
  const { 'base-config': base, 'domain-config': exception } = config['network-security-config'];
  assert.equal(base.cleartextTrafficPermitted, 'false');
  assert.deepEqual(
    exception.domain.map((domain) => domain['#text']),
    ['localhost', '127.0.0.1', '::1'],
  );
});

test('a release build can reach a laptop whose authority the user has installed', () => {
  const config = readResource(manifest.application.networkSecurityConfig);
  const { certificates } = config['network-security-config']['base-config']['trust-anchors'];
  assert.deepEqual(
    certificates.map(({ src }) => src),
    ['system', 'user'],
  );
  const target = Number(/targetSdkVersion = (\d+)/.exec(readText('android/build.gradle'))[1]);
  assert.ok(target < 37, 'From SDK 37 the app must ask for ACCESS_LOCAL_NETWORK.');
});

test('a debug build can reach Metro at any address', () => {
  const config = readXml('android/app/src/debug/res/xml/network_security_config.xml');
  assert.equal(config['network-security-config']['base-config'].cleartextTrafficPermitted, 'true');
});

test('a release is signed with its own key, never the debug key', () => {
  assert.deepEqual(gradle.match(/signingConfig \S+/g), ['signingConfig signingConfigs.release']);
});

test('the three tones are raw resources', () => {
  const folder = posix.join('android/app', gradle.match(/res\.srcDirs \+= "(.+)"/)[1]);
  for (const kind of KINDS) assert.ok(exists(`${folder}/raw/${kind}.wav`), kind);
});

test('the fragment factory for screens is set before the activity is restored', () => {
  assert.match(activity, /fragmentFactory = RNScreensFragmentFactory\(\)\s+super\.onCreate/);
});

test('the names and the version are those of app.json and package.json', () => {
  const { name, displayName } = readJson('app.json');
  assert.ok(activity.includes(`getMainComponentName(): String = "${name}"`));
  assert.equal(readResource('@values/strings').resources.string['#text'], displayName);
  assert.ok(gradle.includes(`versionName "${readJson('package.json').version}"`));
});

test('the adaptive icon has the shapes of assets/icon.svg', () => {
  const shapes = readXml('assets/icon.svg').svg.path.map(({ d }) => d);
  const icon = readResource('@mipmap-anydpi-v26/ic_launcher')['adaptive-icon'];
  for (const layer of [icon.foreground, icon.monochrome]) {
    const paths = [readResource(layer.drawable).vector.group.path].flat();
    assert.equal(paths.map(({ pathData }) => pathData).join(''), shapes.join(''));
  }
});
