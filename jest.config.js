const { availableParallelism } = require("node:os");

const { transformIgnorePatterns } = require("jest-expo/jest-preset");

// West of UTC, a calendar date that is parsed as UTC shows as the previous day.
process.env.TZ = "America/Los_Angeles";

module.exports = {
  // The first route test of a cold run transforms the whole app.
  testTimeout: 180_000,
  // The default leaves one core idle, which on a two-core machine doubles the time.
  maxWorkers: Math.min(availableParallelism(), 4),
  // A worker keeps the modules of its earlier test files, and then spends its time on garbage collection.
  workerIdleMemoryLimit: "1GB",
  projects: ["ios", "android"].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src"],
    testMatch: ["**/__tests__/**/*.test.{ts,tsx}"],
    resolver: "react-native-reanimated/jest/resolver",
    moduleNameMapper: { "^@/(assets|dev|test)/(.*)$": "<rootDir>/$1/$2", "^@/(.*)$": "<rootDir>/src/$1" },
    setupFiles: ["react-native-gesture-handler/jestSetup", "@shopify/flash-list/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts", "<rootDir>/test/socket-setup.ts"],
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", "(?!(@shopify/flash-list|fast-check|pure-rand|supercluster|kdbush|"),
    ),
  })),
};
