import { defineConfig } from "vitest/config";

const SHARED_OPTIONS = {
  testTimeout: 180_000,
  // Importing core and its dataset again for each file would add half to the run.
  isolate: false,
  // Node imports the generated dataset directly; transforming its megabytes takes seconds.
  server: { deps: { external: [/\/core\/data\//] } },
};

export default defineConfig({
  test: {
    maxWorkers: "100%",
    projects: [
      "server",
      { test: { name: "core", include: ["core/test/**/*.test.ts"], ...SHARED_OPTIONS } },
      { test: { name: "scripts", include: ["scripts/test/**/*.test.ts"], ...SHARED_OPTIONS } },
      {
        resolve: { alias: { "@": import.meta.dirname } },
        test: {
          name: "services",
          include: ["__tests__/services/**/*.test.ts"],
          ...SHARED_OPTIONS,
        },
      },
    ],
  },
});
