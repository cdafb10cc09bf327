// Checks everything about the native builds that needs no Android or iOS SDK.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const ENTRY_PATH = 'index.js';
const OUTPUT_DIRECTORY = path.resolve('.cache/native');
const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js';
const CODEGEN_SCRIPT = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const HERMES_DIRECTORY = { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' }[
  process.platform
];
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORY}/hermesc`;

const NON_PRODUCTION_PATH = /^(dev|test|e2e|server|packages\/domain\/(scripts|test))\/|\.test\.js$/;
const NATIVE_PACKAGE_NAME = /react-native-|^rn-/;
const JAVASCRIPT_ONLY_PACKAGES = ['react-native-modal', 'react-native-qrcode-svg'];

function runScript(scriptPath, scriptArguments) {
  return execFileSync(process.execPath, [scriptPath, ...scriptArguments], {
    encoding: 'utf8',
    env: { TOLI_API_URL: 'https://api.example.com', ...process.env },
  });
}

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function requireEmpty(items, description) {
  if (items.length > 0) throw new Error(`${description}: ${items.join(', ')}`);
}

/** Returns the paths of a bundle's modules, relative to the project. */
function readSourcePaths(sourceMapPath) {
  const sourcePaths = readJson(sourceMapPath).sources.map((sourcePath) =>
    path.relative('.', sourcePath).replaceAll(path.sep, '/'),
  );
  if (!sourcePaths.includes(ENTRY_PATH)) throw new Error(`${sourceMapPath} omits ${ENTRY_PATH}`);
  return sourcePaths;
}

function checkReleaseBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  runScript(REACT_NATIVE_CLI, [
    'bundle',
    `--entry-file=${ENTRY_PATH}`,
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--assets-dest=${OUTPUT_DIRECTORY}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);

  const sourcePaths = readSourcePaths(`${bundlePath}.map`);
  requireEmpty(
    sourcePaths.filter((sourcePath) => NON_PRODUCTION_PATH.test(sourcePath)),
    `the ${platform} release bundle holds non-production files`,
  );

  execFileSync(HERMES_COMPILER, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  ]);
  const megabytes = (statSync(`${bundlePath}.hbc`).size / 1e6).toFixed(1);
  console.log(`${platform}: ${sourcePaths.length} modules, ${megabytes} MB of Hermes bytecode`);
}

function checkAutolinking(platform, { dependencies: linkedPackages }) {
  const nativePackageNames = Object.keys(readJson('package.json').dependencies).filter(
    (name) => NATIVE_PACKAGE_NAME.test(name) && !JAVASCRIPT_ONLY_PACKAGES.includes(name),
  );
  requireEmpty(
    nativePackageNames.filter((name) => !linkedPackages[name]?.platforms[platform]),
    `${platform} autolinking omits`,
  );
  console.log(`${platform}: ${nativePackageNames.length} native packages autolinked`);
}

function checkCodegen(platform) {
  runScript(CODEGEN_SCRIPT, [
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${OUTPUT_DIRECTORY}`,
  ]);
  console.log(`${platform}: codegen succeeded`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
const projectConfig = JSON.parse(runScript(REACT_NATIVE_CLI, ['config']));
for (const platform of ['android', 'ios']) {
  checkAutolinking(platform, projectConfig);
  checkCodegen(platform);
  checkReleaseBundle(platform);
}
rmSync(OUTPUT_DIRECTORY, { recursive: true });
