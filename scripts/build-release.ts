import { existsSync } from "node:fs";
import { cp, rm } from "node:fs/promises";
import path from "node:path";

import { ROOT_DIRECTORY } from "./content/files.ts";
import { bundleServer } from "./release/bundle-server.ts";
import { exportWebApp } from "./release/export-web.ts";
import { precompressFiles } from "./release/precompress.ts";
import { writeManifest } from "./release/write-manifest.ts";

const RELEASE_DIRECTORY = path.join(ROOT_DIRECTORY, "dist");
const WEB_DIRECTORY = path.join(RELEASE_DIRECTORY, "web");

if (existsSync(".env")) process.loadEnvFile();

await rm(RELEASE_DIRECTORY, { recursive: true, force: true });
await bundleServer(RELEASE_DIRECTORY, process.env.EXPO_PUBLIC_SENTRY_DSN);
await writeManifest(RELEASE_DIRECTORY);
await cp(path.join(ROOT_DIRECTORY, "pages"), path.join(RELEASE_DIRECTORY, "pages"), {
  recursive: true,
});
exportWebApp({ projectDirectory: ROOT_DIRECTORY, outputDirectory: WEB_DIRECTORY });
await precompressFiles(WEB_DIRECTORY);
console.log("Built dist/. See docs/deploying.md to run it.");
