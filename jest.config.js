/** Packages that are published as untranspiled or ES module source. */
const TRANSPILED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "standard-navigation",
  "d3-",
  "internmap",
  "supercluster",
  "kdbush",
];

module.exports = {
  // With an empty cache, the first test of a file also transpiles every route.
  testTimeout: 180_000,
  projects: ["ios", "android"].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/test"],
    testEnvironment: "<rootDir>/test/support/environment.js",
    setupFilesAfterEnv: ["<rootDir>/test/support/setup.ts"],
    resolver: "react-native-worklets/jest/resolver",
    transform: { "\\.mjs$": "babel-jest" },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED_PACKAGES.join("|")})`],
  })),
};
