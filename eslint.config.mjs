import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import tseslint from "typescript-eslint";

// A layer may import only the layers after it, plus core and constants.
const APP_LAYERS = ["app", "components", "hooks", "providers", "services"];

const DEV_IMPORTS = {
  regex: "^(@/|@sumizora/|(\\.\\.?/)+)dev(/|$)",
  message: "Only tests and benchmarks import dev/.",
};

function restrictImports(files, ...patterns) {
  return {
    files,
    rules: { "no-restricted-imports": ["error", { patterns: [DEV_IMPORTS, ...patterns] }] },
  };
}

function restrictLayerImports(layer) {
  const upperLayers = APP_LAYERS.slice(0, APP_LAYERS.indexOf(layer));
  return restrictImports([`${layer}/**`], {
    regex: `^(@/|@sumizora/|(\\.\\./)+)(${[...upperLayers, "server"].join("|")})(/|$)`,
    message: `Imports run one way: ${APP_LAYERS.join(" → ")} → core.`,
  });
}

export default defineConfig(
  globalIgnores([
    "**/dist/",
    "**/.expo/",
    ".cache/",
    "core/data/",
    "test-results/",
    "**/expo-env.d.ts",
  ]),
  expoConfig,
  {
    files: ["**/*.{ts,tsx,mts}"],
    extends: [tseslint.configs.recommended],
    // Metro resolves assets through require.
    rules: { "@typescript-eslint/no-require-imports": ["error", { allow: ["\\.ttf$"] }] },
  },
  {
    rules: {
      // tsc checks imports; these rules would parse every dependency again.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
      "no-restricted-globals": ["error", { name: "__DEV__", message: "dev/ injects stand-ins." }],
    },
  },
  { files: ["**/*.cjs"], languageOptions: { globals: { __dirname: "readonly" } } },
  restrictImports(["index.tsx", "Root.tsx", "constants/**"]),
  restrictImports(["scripts/**"], {
    regex: "^(\\.\\./)+bench/",
    message: "Benchmarks import scripts, never the reverse.",
  }),
  APP_LAYERS.map(restrictLayerImports),
  restrictImports(["core/src/**"], {
    regex: "^(@/|node:|react|expo|@expo/|@sumizora/)",
    message: "core has no React, Expo or I/O.",
  }),
  {
    files: ["core/src/**"],
    rules: {
      "no-restricted-properties": [
        "error",
        { object: "Date", property: "now", message: "core takes time as an argument." },
        { object: "Math", property: "random", message: "core takes randomness as an argument." },
      ],
    },
  },
  restrictImports(["server/src/**"], {
    regex: `^(@/|(\\.\\./)+(${APP_LAYERS.join("|")})/)`,
    message: "The server shares only core with the app.",
  }),
);
