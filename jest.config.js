const UNCOMPILED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "standard-navigation",
  "expo",
  "@expo",
  "uuid",
];

const project = (displayName, platform, testMatch) => ({
  displayName,
  preset: `jest-expo/${platform}`,
  testMatch,
  roots: ["<rootDir>/src", "<rootDir>/scripts"],
  setupFilesAfterEnv: ["<rootDir>/test/jest/setup.ts"],
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED_PACKAGES.join("|")})`,
    "/node_modules/react-native-reanimated/plugin/",
  ],
  moduleNameMapper: {
    "^lucide-react-native/icons/(.*)$":
      "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
  },
});

module.exports = {
  // The first screen test of a file also compiles React Native.
  testTimeout: 180_000,
  projects: [
    project("logic", "ios", ["**/__tests__/*.test.ts"]),
    project("ios", "ios", ["**/__tests__/*.test.tsx"]),
    project("android", "android", ["**/__tests__/*.test.tsx"]),
  ],
};
