const { transformSync } = require("esbuild");

/** A Jest transformer for ES modules that need no Babel plugin. */
module.exports = {
  process: (source, sourcefile, { transformerConfig }) =>
    transformSync(source, {
      sourcefile,
      loader: sourcefile.endsWith(".js") ? "jsx" : "default",
      jsx: "automatic",
      format: "cjs",
      // The dataset is loaded with import(), which Jest's CommonJS runtime lacks.
      supported: { "dynamic-import": false },
      define: { "process.env.EXPO_OS": JSON.stringify(transformerConfig.platform) },
    }),
};
