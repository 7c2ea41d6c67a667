// Exports the production bundles, and fails when one contains development or test code.
import { statSync } from 'node:fs';
import path from 'node:path';

import { listFilePaths, readText, runPackageCommand } from './release-check/native-project';
import { findPrivateUrlViolations } from './release-check/private-url';

const REPOSITORY_ROOT = process.cwd();
const OUTPUT_DIRECTORY = 'build/bundles';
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

function checkPlatform(platform: string): string[] {
  const filePaths = listFilePaths(path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform));
  const bundlePaths = filePaths.filter((filePath) => !filePath.endsWith('.map'));
  const sources = bundlePaths.flatMap((bundlePath) => readSources(`${bundlePath}.map`));

  const sizeBytes = bundlePaths.reduce((sum, bundlePath) => sum + statSync(bundlePath).size, 0);
  const format = CAN_COMPILE_BYTECODE ? 'Hermes bytecode without debug information' : 'JavaScript';
  console.log(
    `${platform}: ${(sizeBytes / 1e6).toFixed(2)} MB of ${format}, ${sources.length} modules`,
  );

  const violations = sources
    .filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source))
    .map((source) => `The ${platform} bundle contains a forbidden source: ${source}`);
  // Guards against a change of the path format, after which the pattern would match nothing.
  if (!sources.includes(REQUIRED_SOURCE)) {
    violations.push(`The ${platform} source map does not list ${REQUIRED_SOURCE}`);
  }
  return [...violations, ...findPrivateUrlViolations(bundlePaths)];
}

runPackageCommand(
  [
    ...['expo', 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
  ],
  REPOSITORY_ROOT,
);
const violations = PLATFORMS.flatMap(checkPlatform);
if (violations.length > 0) {
  console.error(violations.join('\n'));
  process.exitCode = 1;
}
