// Exports the production bundles. Fails when one contains development or test code, or is too large.
import { statSync } from 'node:fs';
import path from 'node:path';

import { sumBy } from 'es-toolkit';

import { runPackageCommand } from './package-command';
import { listFilePaths, readText } from './read-files';
import { findPrivateUrlViolations } from './release-check/private-url';

const REPOSITORY_ROOT = process.cwd();
const MAPPED_DIRECTORY = 'build/bundles/mapped';
const PLAIN_DIRECTORY = 'build/bundles/plain';
const MAX_BYTECODE_BYTES = 7e6;
const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE_PATTERN = /^(dev|test)\/|node_modules\/cmu-pronouncing-dictionary\//;
const REQUIRED_SOURCE = 'src/platform/create-device-services.ts';
/** The Hermes compiler has no build for Linux on Arm. */
const CAN_COMPILE_BYTECODE = !(process.platform === 'linux' && process.arch === 'arm64');

/** Returns the paths relative to the repository root. */
function readSources(sourceMapPath: string): string[] {
  const { sources } = JSON.parse(readText(sourceMapPath)) as { sources: string[] };
  return sources.map((source) => source.replace(REPOSITORY_ROOT, '').replace(/^\//, ''));
}

function exportBundles(outputDirectory: string, options: readonly string[]): void {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runPackageCommand(
    ['expo', 'export', '--output-dir', outputDirectory, ...platformOptions, ...options],
    REPOSITORY_ROOT,
  );
}

function listBundlePaths(outputDirectory: string, platform: string): string[] {
  const filePaths = listFilePaths(path.join(outputDirectory, '_expo/static/js', platform));
  return filePaths.filter((filePath) => !filePath.endsWith('.map'));
}

function findSourceViolations(platform: string): string[] {
  const bundlePaths = listBundlePaths(MAPPED_DIRECTORY, platform);
  const sources = bundlePaths.flatMap((bundlePath) => readSources(`${bundlePath}.map`));
  const violations = sources
    .filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source))
    .map((source) => `The ${platform} bundle contains a forbidden source: ${source}`);
  // Guards against a change of the path format, after which the pattern would match nothing.
  if (!sources.includes(REQUIRED_SOURCE)) {
    violations.push(`The ${platform} source map does not list ${REQUIRED_SOURCE}`);
  }
  return [...violations, ...findPrivateUrlViolations(bundlePaths)];
}

function findSizeViolations(platform: string): string[] {
  const sizeBytes = sumBy(
    listBundlePaths(PLAIN_DIRECTORY, platform),
    (file) => statSync(file).size,
  );
  console.log(`${platform}: ${(sizeBytes / 1e6).toFixed(2)} MB of Hermes bytecode`);
  return sizeBytes > MAX_BYTECODE_BYTES
    ? [`The ${platform} bytecode is too large: sizeBytes=${sizeBytes}, limit=${MAX_BYTECODE_BYTES}`]
    : [];
}

exportBundles(MAPPED_DIRECTORY, ['--source-maps', '--no-bytecode']);
const violations = PLATFORMS.flatMap(findSourceViolations);
if (CAN_COMPILE_BYTECODE) {
  // A source map takes the debug information out of the bytecode, so the size needs its own export.
  exportBundles(PLAIN_DIRECTORY, []);
  violations.push(...PLATFORMS.flatMap(findSizeViolations));
}
if (violations.length > 0) {
  console.error(violations.join('\n'));
  process.exitCode = 1;
}
