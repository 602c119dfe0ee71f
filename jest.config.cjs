const SUPPORT_DIRECTORY = "<rootDir>/__tests__/screens/support";
const SOURCE_PATTERN = "\\.[jt]sx?$";

// Babel dominates a cold run, so it gets only the app, for its worklets, and the packages that
// ship Flow. Other ES modules go through esbuild, and CommonJS packages run as they are.
const FLOW_PACKAGES = "@?react-native";
const ES_MODULE_PACKAGES = [
  "@?expo(?!-router)[^/]*",
  "react-native-(reanimated|worklets|mmkv|keyboard-controller/jest)",
  "@sentry/react-native",
  "@shopify/flash-list",
  "standard-navigation",
].join("|");
const ES_MODULE_PATTERN = `/(core/(src|data)|node_modules/(${ES_MODULE_PACKAGES}))/.*${SOURCE_PATTERN}`;

/** The screens run once under each phone preset. Everything else is tested with Vitest. */
function createProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [babelTransformer, babelOptions] = preset.transform[SOURCE_PATTERN];
  return {
    ...preset,
    displayName: platform,
    roots: ["<rootDir>/__tests__/screens"],
    resolver: "react-native-worklets/jest/resolver.js",
    moduleNameMapper: { ...preset.moduleNameMapper, "^@/(.*)": "<rootDir>/$1" },
    setupFiles: [...preset.setupFiles, "react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: [
      `${SUPPORT_DIRECTORY}/native-mocks.ts`,
      `${SUPPORT_DIRECTORY}/console-check.ts`,
    ],
    transformIgnorePatterns: [`/node_modules/(?!(${FLOW_PACKAGES}|${ES_MODULE_PACKAGES})/).*js$`],
    transform: {
      [ES_MODULE_PATTERN]: [`${SUPPORT_DIRECTORY}/esbuild-transformer.cjs`, { platform }],
      ...preset.transform,
      [SOURCE_PATTERN]: [
        babelTransformer,
        {
          caller: { ...babelOptions.caller, engine: "hermes", supportsReactCompiler: true },
          // Like Metro's inline requires, this evaluates each module at its first use.
          presets: [["babel-preset-expo", { lazyImports: true }]],
        },
      ],
    },
  };
}

module.exports = {
  projects: ["ios", "android"].map(createProject),
  maxWorkers: 2,
  testTimeout: 180_000,
};
