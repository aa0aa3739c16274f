const ES_MODULE_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@rn-primitives",
  "@shopify",
  "@expo",
  "expo",
  "uniwind",
  "simple-icons",
  "lucide",
  "crypto-es",
  "entities",
  "jsonc-parser",
  "marked",
  "standard-navigation",
  "uuid",
  "htmlparser2",
  "dom(elementtype|handler|utils|-serializer)",
]

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["**/*.test.ts?(x)"],
    resolver: "react-native-worklets/jest/resolver.js",
    setupFilesAfterEnv: ["<rootDir>/testing/setup.ts"],
    moduleNameMapper: {
      "\\.css$": "<rootDir>/testing/empty-stylesheet.js",
      "^@/(.*)$": "<rootDir>/$1",
    },
    modulePathIgnorePatterns: ["<rootDir>/dev/package.json"],
    transform: { "\\.mjs$": "babel-jest" },
    transformIgnorePatterns: [`node_modules/(?!${ES_MODULE_PACKAGES.join("|")})`],
  }
}

module.exports = {
  // The first test of a run also compiles the modules that React Native loads lazily.
  testTimeout: 180_000,
  // TanStack Query keeps a five-minute garbage-collection timer for each unused query.
  forceExit: true,
  projects: [
    createProject("ios"),

    createProject("android"),
  ],
}
