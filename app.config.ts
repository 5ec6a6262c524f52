import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const BUNDLE_ID = "app.fallow.journal";

const config: ExpoConfig = {
  name: "Fallow",
  slug: "fallow",
  scheme: "fallow",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  ios: {
    bundleIdentifier: BUNDLE_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { LSApplicationQueriesSchemes: ["Loop", "Trio", "freeaps-x"] },
    entitlements: {
      "com.apple.developer.icloud-container-identifiers": [`iCloud.${BUNDLE_ID}`],
      "com.apple.developer.icloud-services": ["CloudKit"],
    },
  },
  android: {
    package: BUNDLE_ID,
    allowBackup: false,
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "com.google.android.c2dm.permission.RECEIVE",
    ],
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-foreground.png",
      backgroundImage: "./assets/images/adaptive-background.png",
      monochromeImage: "./assets/images/adaptive-foreground.png",
    },
  },
  plugins: [
    "./plugins/with-privacy-defaults",
    ["expo-router", { sitemap: false }],
    "expo-localization",
    ["expo-notifications", { icon: "./assets/images/notification-icon.png", color: "#098D00" }],
    [
      "expo-splash-screen",
      {
        image: "./assets/images/splash-icon.png",
        imageWidth: 120,
        backgroundColor: "#F7FEE7",
        dark: { backgroundColor: "#0D130A" },
      },
    ],
  ],
};

export default config;
