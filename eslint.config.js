const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const reactNativePlugin = require("eslint-plugin-react-native");

const APP_FILES = ["index.ts", "{app,bootstrap,features,modules,shared}/**/*.{ts,tsx}"];
const TEST_FILES = ["test/**", "**/*.test.{ts,tsx}"];

// A directory may import from its own layer and from the layers before it.
const LAYERS = [
  ["shared", "modules"],
  ["features/sites", "features/preferences", "features/handoff"],
  ["features/tracks"],
  ["features/placements"],
  ["features/rotation", "features/reminders", "features/sync", "features/csv"],
  ["features/home", "features/history", "features/insights", "features/onboarding", "features/settings"],
  ["app"],
  ["bootstrap", "index.ts"],
  ["dev", "test", "scripts"],
];

const restrictedImportZones = LAYERS.slice(0, -1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(index + 1).flat(),
}));

module.exports = defineConfig([
  { ignores: ["artifacts", "dist", "dev/dist", "ios", "android", "**/.expo"] },
  expoConfig,
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    plugins: { "react-native": reactNativePlugin },
    settings: { "import/resolver": { typescript: { project: "tsconfig.json" } } },
    rules: {
      curly: ["error", "multi-line"],
      "no-nested-ternary": "error",
      "react-native/no-unused-styles": "error",
      "import/order": [
        "error",
        {
          groups: [["builtin", "external"], "internal", "parent", ["sibling", "index"]],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          alphabetize: { order: "asc", caseInsensitive: true },
          "newlines-between": "always",
        },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { zones: restrictedImportZones }],
      "react-native/no-color-literals": "error",
      "no-restricted-globals": ["error", "__DEV__", "fetch", "XMLHttpRequest", "WebSocket"],
      "no-restricted-properties": [
        "error",
        ...["RelativeTimeFormat", "PluralRules", "ListFormat", "Segmenter"].map((property) => ({
          object: "Intl",
          property,
          message: "Hermes does not implement it.",
        })),
        ...["toSorted", "groupBy"].map((property) => ({ property, message: "Hermes may not implement it." })),
      ],
    },
  },
]);
