const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");

const PLAYWRIGHT_FILES = ["e2e/**", "load-tests/app/**"];
const TEST_FILES = ["**/__tests__/**", ...PLAYWRIGHT_FILES];

module.exports = defineConfig([
  globalIgnores([
    "**/.expo/",
    "**/dist/",
    "android/",
    "artifacts/",
    "client/api/generated/",
    "coverage/",
    "dev/public/",
    "ios/",
    "playwright-report/",
    "server/",
    "test-results/",
  ]),
  expoConfig,
  prettierConfig,
  {
    rules: {
      // TypeScript checks these, and each of them parses all of node_modules again.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "no-empty": "error",
    },
  },
  {
    files: ["client/**/*.{ts,tsx}", "dev/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    files: ["client/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-globals": ["error", { name: "__DEV__", message: "Put stand-ins in dev/." }],
      "no-restricted-imports": [
        "error",
        { patterns: [{ group: ["**/dev/**"], message: "client/ must not import from dev/." }] },
      ],
    },
  },
  {
    files: TEST_FILES,
    rules: {
      // jest.mock factories and jest.isolateModules need require().
      "@typescript-eslint/no-require-imports": "off",
    },
  },
  {
    files: PLAYWRIGHT_FILES,
    // A Playwright fixture takes a `use` callback, which is not React's, after a required `{}`.
    rules: { "react-hooks/rules-of-hooks": "off", "no-empty-pattern": "off" },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
]);
