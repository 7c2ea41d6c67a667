import path from 'node:path';

import { listFilePaths, readText } from '../read-files';

/** Permission prompts, background modes, and keys that expose Documents in the Files app. */
const FORBIDDEN_INFO_KEY_PATTERN =
  /UsageDescription$|^UIBackgroundModes$|^UIFileSharingEnabled$|^NSBonjourServices$/;

function readPlistKeys(filePath: string): string[] {
  return readText(filePath).match(/(?<=<key>)[^<]+/g) ?? [];
}

/** The allowlist of entitlements is empty. */
export function findIosViolations(projectDirectory: string): string[] {
  const filePaths = listFilePaths(path.join(projectDirectory, 'ios'));
  function readKeys(fileSuffix: string): string[] {
    return filePaths.filter((filePath) => filePath.endsWith(fileSuffix)).flatMap(readPlistKeys);
  }

  const infoKeys = readKeys('Info.plist');
  if (infoKeys.length === 0) return ['iOS: prebuild wrote no Info.plist'];
  return [
    ...readKeys('.entitlements').map((key) => `iOS: Unexpected entitlement: ${key}`),
    ...infoKeys
      .filter((key) => FORBIDDEN_INFO_KEY_PATTERN.test(key))
      .map((key) => `iOS: Unexpected Info.plist key: ${key}`),
  ];
}
