import { expect, test } from "@playwright/test";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { ROOT_DIRECTORY } from "../../scripts/content/files.ts";
import { runExpoExport } from "../../scripts/release/export-web.ts";

const DEV_SOURCE_PATTERN = /^(\.*\/)*(node_modules\/@sumizora\/)?dev\//;

/** Returns the export's directory. */
function exportBundles(platform: string): string {
  const outputDirectory = path.join(ROOT_DIRECTORY, ".cache/bundles", platform);
  const flags = ["--platform", platform, "--source-maps", "--no-bytecode"];
  runExpoExport({ projectDirectory: ROOT_DIRECTORY, outputDirectory }, flags);
  return outputDirectory;
}

function listBundledSources(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(".js.map"))
    .flatMap((file) => JSON.parse(readFileSync(path.join(directory, file), "utf8")).sources);
}

for (const platform of ["web", "ios", "android"]) {
  test(`the ${platform} bundle holds no source from dev/`, () => {
    const sources = listBundledSources(exportBundles(platform));
    expect(sources).toContain("/Root.tsx");
    expect(sources.filter((source) => DEV_SOURCE_PATTERN.test(source))).toEqual([]);
  });
}

test("the server bundle holds no source from dev/", () => {
  const bundle = readFileSync(path.join(ROOT_DIRECTORY, "dist/server.mjs"), "utf8");
  // esbuild precedes each module with a comment that holds its path.
  const sources = [...bundle.matchAll(/^\/\/ (\S+\.ts)$/gm)].map(([, source]) => source);
  expect(sources).toContain("src/main.ts");
  expect(sources.filter((source) => DEV_SOURCE_PATTERN.test(source))).toEqual([]);
});
