import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withEntitlementsPlist,
  withPlugins,
} from 'expo/config-plugins';
import type { ConfigPlugin } from 'expo/config-plugins';

/** android.blockedPermissions would also affect debug builds, which need the network for Metro. */
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
  <uses-permission android:name="android.permission.ACCESS_NETWORK_STATE" tools:node="remove" />
</manifest>
`;

const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join('\n    ');

/** From Android 12, allowBackup="false" no longer prevents a device-to-device transfer. */
const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
    ${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
    ${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

const ANDROID_FILES = {
  'app/src/release/AndroidManifest.xml': RELEASE_MANIFEST,
  'app/src/main/res/xml/data_extraction_rules.xml': DATA_EXTRACTION_RULES,
};

const withAndroidFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      for (const [relativePath, content] of Object.entries(ANDROID_FILES)) {
        const filePath = path.join(modConfig.modRequest.platformProjectRoot, relativePath);
        await mkdir(path.dirname(filePath), { recursive: true });
        await writeFile(filePath, content);
      }
      return modConfig;
    },
  ]);

const withDataExtractionRules: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });

/**
 * expo-notifications adds the push entitlement, which a local notification does not need. Mods run
 * in reverse order, so this plugin must precede expo-notifications in app.json.
 */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

const withPrivacy: ConfigPlugin = (config) =>
  withPlugins(config, [withAndroidFiles, withDataExtractionRules, withoutPushEntitlement]);

export default withPrivacy;
