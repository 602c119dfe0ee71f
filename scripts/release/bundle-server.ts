import path from "node:path";

import { build } from "esbuild";
import swc from "unplugin-swc";

import serverManifest from "../../server/package.json" with { type: "json" };
import { ROOT_DIRECTORY } from "../content/files.ts";

const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, "server");

/** The packages that a deployment installs. Core is unpublished, so the bundle inlines it. */
export const RUNTIME_DEPENDENCIES = Object.fromEntries(
  Object.entries(serverManifest.dependencies).filter(([name]) => name !== "@sumizora/core"),
);

/** Writes server.mjs and entitlement.mjs. `sentryDsn` is the DSN that the web app reports to. */
export async function bundleServer(outputDirectory: string, sentryDsn = ""): Promise<void> {
  await build({
    absWorkingDir: SERVER_DIRECTORY,
    entryPoints: { server: "src/main.ts", entitlement: "src/entitlement-command.ts" },
    outdir: outputDirectory,
    outExtension: { ".js": ".mjs" },
    bundle: true,
    platform: "node",
    format: "esm",
    target: "node20",
    external: Object.keys(RUNTIME_DEPENDENCIES),
    define: { "process.env.EXPO_PUBLIC_SENTRY_DSN": JSON.stringify(sentryDsn) },
    // Nest's injection needs decorator metadata, which esbuild does not emit.
    plugins: [swc.esbuild({ tsconfigFile: path.join(SERVER_DIRECTORY, "tsconfig.json") })],
  });
}
