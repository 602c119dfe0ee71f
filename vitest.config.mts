import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    projects: [
      "server",
      { test: { name: "core", include: ["core/test/**/*.test.ts"], testTimeout: 60_000 } },
      { test: { name: "scripts", include: ["scripts/test/**/*.test.ts"], testTimeout: 60_000 } },
      {
        resolve: { alias: { "@": import.meta.dirname } },
        test: {
          name: "services",
          include: ["__tests__/services/**/*.test.ts"],
          testTimeout: 60_000,
        },
      },
    ],
  },
});
