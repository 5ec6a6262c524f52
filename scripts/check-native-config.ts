import assert from "node:assert/strict";
import { execSync } from "node:child_process";
import { cpSync, readFileSync, rmSync } from "node:fs";
import path from "node:path";

import appConfig from "@/app.config";
import { HANDOFF_PRESETS } from "@/features/handoff/handoff.utils";

import { runExpo } from "./run-expo";

/** Prebuild runs in a copy, so that a developer's own ios/ and android/ are not overwritten. */
const PROJECT_DIRECTORY = "artifacts/prebuild";
const PROJECT_FILES = ["app.config.ts", "package.json", "assets", "plugins"];

function readGeneratedFile(relativePath: string): string {
  return readFileSync(path.join(PROJECT_DIRECTORY, relativePath), "utf8");
}

function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap(([, capture]) => capture ?? []);
}

function getPlistArray(plist: string, key: string): string[] {
  const [arrayText = ""] = findCaptures(plist, new RegExp(`<key>${key}</key>\\s*<array>(.*?)</array>`, "gs"));
  return findCaptures(arrayText, /<string>(.*?)<\/string>/g);
}

function checkAndroidProject(): void {
  const mainManifest = readGeneratedFile("android/app/src/main/AndroidManifest.xml");
  const releaseManifest = readGeneratedFile("android/app/src/release/AndroidManifest.xml");
  const declared = findCaptures(mainManifest, /<uses-permission android:name="([^"]+)"/g);
  const removed = findCaptures(
    mainManifest + releaseManifest,
    /android:name="([^"]+)"[^>]*tools:node="remove"/g,
  );

  assert.match(mainManifest, /android:allowBackup="false"/);
  assert.match(releaseManifest, /android.permission.INTERNET" tools:node="remove"/);
  assert.deepEqual(
    declared.filter((permission) => !removed.includes(permission)),
    ["android.permission.VIBRATE"],
  );
}

function checkIosProject(): void {
  const entitlements = readGeneratedFile("ios/Fallow/Fallow.entitlements");
  const infoPlist = readGeneratedFile("ios/Fallow/Info.plist");

  assert.doesNotMatch(entitlements, /aps-environment/);
  assert.deepEqual(getPlistArray(entitlements, "com.apple.developer.icloud-services"), ["CloudKit"]);
  assert.deepEqual(getPlistArray(entitlements, "com.apple.developer.icloud-container-identifiers"), [
    `iCloud.${appConfig.ios?.bundleIdentifier}`,
  ]);
  assert.deepEqual(
    getPlistArray(infoPlist, "LSApplicationQueriesSchemes"),
    HANDOFF_PRESETS.map(({ url }) => url.replace("://", "")),
  );
  // expo-dev-client adds this key, and its build phase removes it from release builds.
  assert.deepEqual(findCaptures(infoPlist, /<key>(\w+UsageDescription)<\/key>/g), [
    "NSLocalNetworkUsageDescription",
  ]);
}

function checkAutolinking(): void {
  const resolvedModules = execSync("npx --no -- expo-modules-autolinking resolve --platform apple --json", {
    encoding: "utf8",
  });
  assert.match(resolvedModules, /"podName":\s*"ICloudSync"/);
  assert.match(resolvedModules, /"ICloudSyncModule"/);
}

rmSync(PROJECT_DIRECTORY, { recursive: true, force: true });
for (const file of PROJECT_FILES) cpSync(file, path.join(PROJECT_DIRECTORY, file), { recursive: true });
runExpo(["prebuild", "--no-install", PROJECT_DIRECTORY], { EXPO_OFFLINE: "1", EXPO_NO_GIT_STATUS: "1" });

checkAndroidProject();
checkIosProject();
checkAutolinking();
console.log("Native configuration is as expected");
