const { withDangerousMod, withEntitlementsPlist } = require("expo/config-plugins");
const { mkdir, writeFile } = require("node:fs/promises");
const path = require("node:path");

// Release builds only: a development build needs the network for Metro, and the overlay for its menu.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
  <uses-permission android:name="android.permission.SYSTEM_ALERT_WINDOW" tools:node="remove"/>
</manifest>
`;

/** @type {import("expo/config-plugins").ConfigPlugin} */
const withReleaseManifest = (config) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const releaseDirectory = path.join(modConfig.modRequest.platformProjectRoot, "app/src/release");
      await mkdir(releaseDirectory, { recursive: true });
      await writeFile(path.join(releaseDirectory, "AndroidManifest.xml"), RELEASE_MANIFEST);
      return modConfig;
    },
  ]);

/**
 * expo-notifications adds the push entitlement, which local notifications do not need.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
const withoutPushEntitlement = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });

/**
 * Must be first in `plugins`, because mods run in reverse order.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = (config) => withReleaseManifest(withoutPushEntitlement(config));
