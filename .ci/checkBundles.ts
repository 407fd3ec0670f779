// Checks all of a phone release that needs neither Xcode nor the Android SDK.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { mkdir, readFile, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import app from '../app/package.json';

const PLATFORMS = ['ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];

const ROOT = path.resolve(import.meta.dirname, '..');
const OUTPUT = path.join(ROOT, '.cache/bundles');
const RELEASE_ENTRY = 'app/index.js';
const NEVER_SHIPPED = /^(dev|test|bench|server)\//;

const packageFolder = (name: string) => path.join(ROOT, 'node_modules', name);

const HERMESC = path.join(
  packageFolder('hermes-compiler'),
  `hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`,
);

async function run(program: string, args: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(program, args, {
    cwd: path.join(ROOT, 'app'),
  });
  return stdout;
}

const reactNative = (...args: string[]) =>
  run(process.execPath, [
    path.join(packageFolder('react-native'), 'cli.js'),
    ...args,
  ]);

const hasNativeCode = (folder: string) =>
  existsSync(path.join(folder, 'android/build.gradle')) ||
  readdirSync(folder).some(file => file.endsWith('.podspec'));

const nativeLibrariesAmong = (folders: string[]) =>
  [...new Set(folders)].filter(
    folder => folder !== packageFolder('react-native') && hasNativeCode(folder),
  );

interface CliConfig {
  project: Record<Platform, object | null>;
  dependencies: Record<
    string,
    { root: string; platforms: Record<Platform, object | null> }
  >;
}

/** Gives the folders of the libraries that the native build will link. */
function checkAutolinking(config: CliConfig, platform: Platform): string[] {
  assert(config.project[platform], `There is no ${platform} project.`);
  const linked = Object.values(config.dependencies)
    .filter(({ platforms }) => platforms[platform])
    .map(({ root }) => root);
  const declared = Object.keys(app.dependencies).map(packageFolder);
  assert.deepEqual(
    linked.toSorted(),
    nativeLibrariesAmong(declared).toSorted(),
  );
  return linked;
}

function assertNone(found: string[], problem: string): void {
  assert(found.length === 0, `${problem}:\n${found.join('\n')}`);
}

/** `sources` are the bundle's files, named from the repository's root. */
function checkSources(sources: string[], linked: string[]): void {
  assert(
    sources.includes(RELEASE_ENTRY),
    `The source map does not name ${RELEASE_ENTRY}, so it proves nothing.`,
  );
  assertNone(
    sources.filter(source => NEVER_SHIPPED.test(source)),
    'The release holds files that must not ship',
  );

  const packages = sources
    .flatMap(source => source.match(/.*node_modules\/(?:@[^/]+\/)?[^/]+/) ?? [])
    .map(folder => path.join(ROOT, folder));
  assertNone(
    nativeLibrariesAmong(packages).filter(folder => !linked.includes(folder)),
    'The release imports native libraries that are not linked',
  );
  assertNone(
    [...new Set(packages)].filter(
      folder =>
        folder.endsWith('node_modules/react') &&
        folder !== packageFolder('react'),
    ),
    'The release holds a second React, which breaks every hook',
  );
}

/** Under a wrong root, Metro copies images to where the app does not look. */
function checkIosAssets(code: string, assetsFolder: string): void {
  const folders = code.match(/(?<="httpServerLocation": ")[^"]+/g);
  assert(folders, 'The bundle names no asset.');
  assertNone(
    folders.filter(folder => !existsSync(path.join(assetsFolder, folder))),
    'The release looks for assets in folders that it lacks',
  );
}

async function checkRelease(
  config: CliConfig,
  platform: Platform,
): Promise<void> {
  const linked = checkAutolinking(config, platform);

  const bundle = path.join(OUTPUT, `${platform}.jsbundle`);
  const assets = path.join(OUTPUT, platform);
  await reactNative(
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${RELEASE_ENTRY}`,
    '--dev=false',
    // As Xcode and Gradle do: Hermes gains nothing from minified source.
    '--minify=false',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
    `--assets-dest=${assets}`,
  );

  const sourceMap: { sources: string[] } = JSON.parse(
    await readFile(`${bundle}.map`, 'utf8'),
  );
  const sources = sourceMap.sources.map(file => path.relative(ROOT, file));
  checkSources(sources, linked);
  if (platform === 'ios')
    checkIosAssets(await readFile(bundle, 'utf8'), assets);

  const bytecode = `${bundle}.hbc`;
  await run(HERMESC, ['-emit-binary', '-O', '-w', '-out', bytecode, bundle]);
  const megabytes = ((await stat(bytecode)).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${linked.length} native libraries linked, ${sources.length} source files, ${megabytes} MB of Hermes bytecode`,
  );
}

await rm(OUTPUT, { recursive: true, force: true });
await mkdir(OUTPUT, { recursive: true });
const config: CliConfig = JSON.parse(await reactNative('config'));
for (const platform of PLATFORMS) await checkRelease(config, platform);
