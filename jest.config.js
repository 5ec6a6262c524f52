// A zone with clock changes, so that results do not depend on the machine's zone.
process.env.TZ = "America/New_York";

const ESM_PACKAGES = "uuid|gifted-charts-core";

function createProject(displayName, platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName,
    preset: `jest-expo/${platform}`,
    testMatch,
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
    modulePathIgnorePatterns: ["<rootDir>/artifacts"],
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", `(?!(${ESM_PACKAGES}|`),
    ),
  };
}

module.exports = {
  // The first render of the routes transforms the whole app.
  testTimeout: 120_000,
  projects: [
    createProject("unit", "ios", ["**/*.test.ts"]),
    createProject("ios", "ios", ["**/*.test.tsx"]),
    createProject("android", "android", ["**/*.test.tsx"]),
  ],
};
