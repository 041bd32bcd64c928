// The parts of a phone build that need no SDK: autolinking, the release bundles and their bytecode.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { fileURLToPath } from 'node:url';

const ROOT = fileURLToPath(new URL('..', import.meta.url));
const MODULES = join(ROOT, 'node_modules');
const PLATFORMS = ['android', 'ios'];

/** @type {Record<string, string>} */
const HERMESC = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const NOT_FOR_PHONES = [
  /^(src\/.*|index)\.web\.js$/,
  /^server\//,
  /^node_modules\/(react-dom|react-native-web|zxing-wasm|idb)\//,
  /^node_modules\/(ws|xmlhttprequest-ssl|follow-redirects)\//,
];

/**
 * @param {string} program
 * @param {string[]} args
 */
const run = (program, args) =>
  execFileSync(program, args, {
    cwd: ROOT,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });

/** @param {string[]} args */
const reactNative = (...args) =>
  run(process.execPath, [join(MODULES, 'react-native/cli.js'), ...args]);

/** @param {string} path */
const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));

/** @param {string} name */
function hasNativeCode(name) {
  const folder = join(MODULES, name);
  return (
    name !== 'react-native' &&
    existsSync(join(folder, 'android')) &&
    readdirSync(folder).some((file) => file.endsWith('.podspec'))
  );
}

/**
 * Bundles and compiles as a release build does.
 * @param {string} platform
 * @param {string} folder
 * @returns {{ sources: string[], bytes: number }} The bundled files and the bytecode's size.
 */
function build(platform, folder) {
  const bundle = join(folder, `${platform}.js`);
  const sourceMap = `${bundle}.map`;
  const bytecode = `${bundle}.hbc`;
  reactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundle}`,
    `--assets-dest=${folder}`,
    `--sourcemap-output=${sourceMap}`,
  );
  const hermesc = join(MODULES, 'hermes-compiler/hermesc', HERMESC[process.platform]);
  run(hermesc, ['-O', '-w', '-emit-binary', '-out', bytecode, bundle]);

  /** @type {string[]} */
  const sources = readJson(sourceMap).sources;
  return {
    sources: sources.map((source) => relative(ROOT, source).replaceAll('\\', '/')),
    bytes: statSync(bytecode).size,
  };
}

/** @param {string} source */
const packageOf = (source) => source.match(/^node_modules\/((?:@[^/]+\/)?[^/]+)/)?.[1] ?? [];

const { dependencies, devDependencies } = readJson(join(ROOT, 'package.json'));
const declared = Object.keys({ ...dependencies, ...devDependencies });
const linked = JSON.parse(reactNative('config')).dependencies;
const folder = mkdtempSync(join(tmpdir(), 'checkin-native-'));
try {
  for (const platform of PLATFORMS) {
    const { sources, bytes } = build(platform, folder);
    // A library that arrives only as another's dependency is bundled but never autolinked.
    const native = [...new Set([...declared, ...sources.flatMap(packageOf)])].filter(hasNativeCode);
    const problems = [
      ...(sources.includes('index.js') ? [] : ['the source map does not list index.js']),
      ...native
        .filter((name) => !linked[name]?.platforms[platform])
        .map((name) => `${name} has native code but is not autolinked`),
      ...sources
        .filter((source) => NOT_FOR_PHONES.some((pattern) => pattern.test(source)))
        .map((source) => `${source} is in the bundle but is not for phones`),
    ];

    for (const problem of problems) console.error(`${platform}: ${problem}`);
    if (problems.length > 0) process.exitCode = 1;
    else {
      const size = `${(bytes / 1e6).toFixed(1)} MB of Hermes bytecode`;
      console.log(`${platform}: ${size}, ${native.length} native libraries autolinked`);
    }
  }
} finally {
  rmSync(folder, { recursive: true, force: true });
}
