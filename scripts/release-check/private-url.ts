import { readText } from '../read-files';

const PRIVATE_SETTINGS_URL_PATTERN = /app-prefs|prefs:root/i;

/** App Store review rejects an app that contains a private URL of the Settings app. */
export function findPrivateUrlViolations(filePaths: readonly string[]): string[] {
  return filePaths
    .filter((filePath) => PRIVATE_SETTINGS_URL_PATTERN.test(readText(filePath)))
    .map((filePath) => `Private settings URL: ${filePath}`);
}
