// Metro's inline requires leave default imports and re-exports eager. On the web, that would
// evaluate all of react-native-web at launch.
module.exports = { presets: [["babel-preset-expo", { web: { lazyImports: () => true } }]] };
