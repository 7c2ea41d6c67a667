// Checks the generated native projects against the guarantees in docs/privacy.md.
import { mkdtempSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { difference, xor } from 'es-toolkit';

import { listFilePaths, readText } from './read-files';
import { findAndroidViolations } from './release-check/android-checks';
import { resolveLinkedLibraries } from './release-check/autolinking';
import type { LinkedLibraries } from './release-check/autolinking';
import { findIosViolations } from './release-check/ios-checks';
import { generateNativeProject } from './release-check/native-project';
import { findPrivateUrlViolations } from './release-check/private-url';

const REPOSITORY_ROOT = process.cwd();
const REQUIRED_MODULE_CLASSES = [
  'SpeechSynthesisModule',
  'expo.modules.speechsynthesis.SpeechSynthesisModule',
];

function findLinkingViolations({ moduleClassNames, packageNames }: LinkedLibraries): string[] {
  const violations = difference(REQUIRED_MODULE_CLASSES, moduleClassNames).map(
    (className) => `Autolinking did not find the module class: ${className}`,
  );
  if (packageNames.includes('expo-updates')) {
    violations.push('Over-the-air updates are linked: packageName=expo-updates');
  }
  return violations;
}

/** One option of app.json declares the locales for both platforms, so one output is compared. */
function findLocaleViolations(projectDirectory: string): string[] {
  const linguiConfig = createRequire(__filename)('../lingui.config.js') as { locales: string[] };
  const localeConfig = readText(
    projectDirectory,
    'android/app/src/main/res/xml/locales_config.xml',
  );
  return xor(linguiConfig.locales, localeConfig.match(/(?<=android:name=")[^"]+/g) ?? []).map(
    (locale) => `Only one of app.json and lingui.config.js lists the locale: ${locale}`,
  );
}

async function findViolations(projectDirectory: string): Promise<string[]> {
  generateNativeProject(REPOSITORY_ROOT, projectDirectory);
  const libraries = resolveLinkedLibraries(REPOSITORY_ROOT);
  const sourceDirectories = ['src', 'modules', path.join(projectDirectory, 'ios')];
  return [
    ...(await findAndroidViolations(projectDirectory, libraries.androidDirectories)),
    ...findIosViolations(projectDirectory),
    ...findLinkingViolations(libraries),
    ...findLocaleViolations(projectDirectory),
    ...findPrivateUrlViolations(['index.ts', ...sourceDirectories.flatMap(listFilePaths)]),
  ];
}

async function checkRelease(): Promise<void> {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'release-check-'));
  try {
    const violations = await findViolations(projectDirectory);
    if (violations.length > 0) {
      console.error(violations.join('\n'));
      process.exitCode = 1;
    } else {
      console.log('The release configuration matches the allowlist.');
    }
  } finally {
    rmSync(projectDirectory, { recursive: true, force: true });
  }
}

void checkRelease();
