const SUPPORT_DIRECTORY = "<rootDir>/client/__tests__/support";

/** Packages that publish only ES modules or untranspiled source, by name prefix. */
const TRANSPILED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@shopify/react-native-skia",
  "victory-native",
  "d3-",
  "internmap",
  "its-fine",
  "react-error-boundary",
  "fast-check",
  "pure-rand",
];

function createProject(platform) {
  const { watchPlugins, passWithNoTests, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    roots: ["<rootDir>/client"],
    testMatch: ["**/__tests__/**/*.test.ts?(x)"],
    resolver: "react-native-reanimated/jest/resolver",
    testEnvironment: `${SUPPORT_DIRECTORY}/environment.js`,
    moduleFileExtensions: [...preset.moduleFileExtensions, "mjs", "cjs"],
    transform: { ...preset.transform, "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSPILED_PACKAGES.join("|")}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFiles: [
      ...preset.setupFiles,
      "react-native-gesture-handler/jestSetup",
      "@shopify/react-native-skia/jestSetup",
    ],
    setupFilesAfterEnv: [`${SUPPORT_DIRECTORY}/setup.ts`],
  };
}

module.exports = {
  projects: [createProject("ios"), createProject("android")],
  // The first render in a file includes transpiling React Native on a cold cache.
  testTimeout: 120_000,
  workerIdleMemoryLimit: "1500MB",
};
