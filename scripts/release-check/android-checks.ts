import { existsSync } from 'node:fs';
import path from 'node:path';

import { difference, uniq } from 'es-toolkit';
import { AndroidConfig, XML } from 'expo/config-plugins';

import { readText } from '../read-files';
import { PERMISSIONS_BY_MAVEN_ARTIFACT } from './maven-permissions';

/** docs/privacy.md gives the reason for each one. */
const ALLOWED_PERMISSIONS = [
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK',
];
const RELEASE_SOURCE_SETS = ['main', 'release'];

type PermissionElement = AndroidConfig.Manifest.ManifestUsesPermission;
type BackupRules = Record<string, { exclude?: { $: { domain: string } }[] }[] | undefined>;

async function readPermissionElements(gradleDirectory: string): Promise<PermissionElement[]> {
  const manifestPaths = RELEASE_SOURCE_SETS.map((sourceSet) =>
    path.join(gradleDirectory, 'src', sourceSet, 'AndroidManifest.xml'),
  ).filter(existsSync);
  const manifests = await Promise.all(
    manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync),
  );
  return manifests.flatMap(({ manifest }) => [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ]);
}

function listMavenPermissions(gradleDirectory: string): string[] {
  const buildScript = ['build.gradle', 'build.gradle.kts']
    .filter((fileName) => existsSync(path.join(gradleDirectory, fileName)))
    .map((fileName) => readText(gradleDirectory, fileName))
    .join('\n');
  return Object.entries(PERMISSIONS_BY_MAVEN_ARTIFACT).flatMap(([artifact, permissions]) =>
    buildScript.includes(artifact) ? permissions : [],
  );
}

/** Applies the manifest merger's rule: the union of all manifests, minus what the app removes. */
async function mergeReleasePermissions(
  appDirectory: string,
  libraryDirectories: readonly string[],
): Promise<string[]> {
  const directories = [appDirectory, ...libraryDirectories];
  const elements = (await Promise.all(directories.map(readPermissionElements))).flat();
  const declaredPermissions = [
    ...elements.map(({ $ }) => $['android:name']),
    ...directories.flatMap(listMavenPermissions),
  ];
  const removedPermissions = (await readPermissionElements(appDirectory))
    .filter(({ $ }) => $['tools:node'] === 'remove')
    .map(({ $ }) => $['android:name']);
  return difference(uniq(declaredPermissions), removedPermissions);
}

async function areFilesExcludedFromBackup(appDirectory: string): Promise<boolean> {
  const document = await XML.readXMLAsync({
    path: path.join(appDirectory, 'src/main/res/xml/data_extraction_rules.xml'),
    fallback: '<data-extraction-rules />',
  });
  const rules = document['data-extraction-rules'] as BackupRules;
  // expo-sqlite keeps its databases in the "file" domain.
  return ['cloud-backup', 'device-transfer'].every((section) =>
    rules[section]?.[0]?.exclude?.some(({ $ }) => $.domain === 'file'),
  );
}

export async function findAndroidViolations(
  projectDirectory: string,
  libraryDirectories: readonly string[],
): Promise<string[]> {
  const appDirectory = path.join(projectDirectory, 'android/app');
  const permissions = await mergeReleasePermissions(appDirectory, libraryDirectories);
  const violations = [
    ...difference(permissions, ALLOWED_PERMISSIONS).map((name) => `Unexpected permission: ${name}`),
    ...difference(ALLOWED_PERMISSIONS, permissions).map((name) => `Missing permission: ${name}`),
  ];

  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(appDirectory, 'src/main/AndroidManifest.xml'),
  );
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  if (application.$['android:allowBackup'] !== 'false') {
    violations.push('android:allowBackup is not "false"');
  }
  if (
    application.$['android:dataExtractionRules'] !== '@xml/data_extraction_rules' ||
    !(await areFilesExcludedFromBackup(appDirectory))
  ) {
    violations.push('android:dataExtractionRules does not exclude the "file" domain');
  }
  for (const service of application.service ?? []) {
    violations.push(`Unexpected service: ${service.$['android:name']}`);
  }
  return violations.map((violation) => `Android: ${violation}`);
}
