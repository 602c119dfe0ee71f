import path from "node:path";

import swc from "unplugin-swc";
import { defineProject } from "vitest/config";

export default defineProject({
  // Nest's injection needs the decorator metadata that SWC emits.
  plugins: [swc.vite({ tsconfigFile: path.join(import.meta.dirname, "tsconfig.json") })],
  test: {
    name: "server",
    include: ["test/**/*.test.ts"],
    globalSetup: "test/support/global-setup.ts",
    // Each suite has its own app and database, so the files can share one import of Nest.
    isolate: false,
    restoreMocks: true,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
