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
    // Module mocks belong here. In a test file, one would apply only if that file ran first.
    setupFiles: "test/support/mock-argon2.ts",
    restoreMocks: true,
    // On a busy host, seeding the test logins or starting child processes can take over a minute.
    testTimeout: 180_000,
    hookTimeout: 180_000,
  },
});
