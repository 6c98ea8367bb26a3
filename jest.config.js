const ESM_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "@gorhom",
  "@maplibre",
  "@shopify/flash-list",
  "lucide-react-native",
  "uuid",
];

const createProject = (platform) => {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src", "<rootDir>/dev"],
    testMatch: ["**/*.test.ts?(x)"],
    resolver: "react-native-worklets/jest/resolver.js",
    transform: { "\\.mjs$": transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [
      `/node_modules/(?!${ESM_PACKAGES.join("|")})`,
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/src/$1",
      "^@assets/(.*)$": "<rootDir>/assets/$1",
      "^@dev/(.*)$": "<rootDir>/dev/$1",
      // Metro bundles this source too. The CommonJS build loses some of its worklets.
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable",
      // expo-router's test library installs this mock, which lacks APIs that our libraries call.
      "^react-native-reanimated/mock$": "<rootDir>/node_modules/react-native-reanimated/src",
    },
    setupFiles: ["<rootDir>/dev/testing/mock-native-modules.ts"],
    setupFilesAfterEnv: ["<rootDir>/dev/testing/set-up-tests.ts"],
    clearMocks: true,
  };
};

module.exports = {
  projects: ["ios", "android"].map(createProject),
  maxWorkers: "100%",
  // With an empty transform cache, the first test that renders the router compiles every screen.
  testTimeout: 300_000,
};
