/** The screens run once under each phone preset. Everything else is tested with Vitest. */
function createProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const sourcePattern = "\\.[jt]sx?$";
  const [transformer, babelOptions] = preset.transform[sourcePattern];
  return {
    ...preset,
    roots: ["<rootDir>/__tests__/screens"],
    resolver: "react-native-worklets/jest/resolver.js",
    setupFiles: [...preset.setupFiles, "react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/__tests__/screens/support/native-mocks.ts"],
    transform: {
      ...preset.transform,
      [sourcePattern]: [
        transformer,
        {
          ...babelOptions,
          presets: ["babel-preset-expo"],
          // The dataset is loaded with import(), which Jest's CommonJS runtime lacks.
          plugins: ["@babel/plugin-transform-dynamic-import"],
        },
      ],
    },
  };
}

module.exports = { projects: ["ios", "android"].map(createProject), testTimeout: 180_000 };
