import assert from "node:assert/strict";
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

import { runExpo } from "./run-expo";

const MAX_IOS_BUNDLE_BYTES = 4_300_000;
const SOURCE_MAP_DIRECTORY = "artifacts/bundles/source-maps";
const BYTECODE_DIRECTORY = "artifacts/bundles/bytecode";
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|test|scripts)\/|\.test\.tsx?$|\/react-native-web\//;

function findBundleFile(outputDirectory: string, platform: string, extension: string): string {
  const directory = path.join(outputDirectory, "_expo/static/js", platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith(extension));
  assert(fileName, `${directory} has no ${extension} file`);
  return path.join(directory, fileName);
}

function checkBundleSources(): void {
  runExpo([
    "export",
    "-p",
    "ios",
    "-p",
    "android",
    "--no-bytecode",
    "--source-maps",
    "--output-dir",
    SOURCE_MAP_DIRECTORY,
  ]);
  for (const platform of ["ios", "android"]) {
    const { sources }: { sources: string[] } = JSON.parse(
      readFileSync(findBundleFile(SOURCE_MAP_DIRECTORY, platform, ".map"), "utf8"),
    );
    assert(
      sources.includes("/bootstrap/create-device-services.ts"),
      "Source paths must be relative to the project root",
    );
    assert.deepEqual(
      sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
      [],
    );
    console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
  }
}

function checkBytecodeSize(): void {
  runExpo(["export", "-p", "ios", "-p", "android", "--output-dir", BYTECODE_DIRECTORY]);
  const { size } = statSync(findBundleFile(BYTECODE_DIRECTORY, "ios", ".hbc"));
  assert(
    size <= MAX_IOS_BUNDLE_BYTES,
    `iOS bundle must be at most ${MAX_IOS_BUNDLE_BYTES} bytes, received ${size}`,
  );
  console.log(`iOS Hermes bundle: ${size} bytes`);
}

checkBundleSources();
if (process.platform === "linux" && process.arch !== "x64") {
  console.log("Size check skipped: the Hermes compiler has no binary for this architecture");
} else checkBytecodeSize();
