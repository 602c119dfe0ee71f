import { execFileSync } from "node:child_process";

import { ROOT_DIRECTORY } from "../content/files.ts";
import { EXPO_CLI_PATH, EXPO_OFFLINE_VARIABLES } from "../expo-cli.ts";
import { precompressFiles } from "./precompress.ts";

interface WebExportOptions {
  projectDirectory: string;
  /** An absolute path. */
  outputDirectory: string;
}

/** Exports a web app that calls the API on its own origin, with a service worker. */
export async function exportWebApp({ projectDirectory, outputDirectory }: WebExportOptions) {
  const exportArguments = ["export", "--platform", "web", "--output-dir", outputDirectory];
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...exportArguments], {
    cwd: projectDirectory,
    stdio: "inherit",
    env: {
      ...EXPO_OFFLINE_VARIABLES,
      ...process.env,
      EXPO_NO_DOTENV: "1",
      EXPO_PUBLIC_API_URL: "",
    },
  });
  execFileSync(
    process.execPath,
    ["--import", "tsx", "scripts/build-service-worker.ts", outputDirectory],
    { cwd: ROOT_DIRECTORY, stdio: "inherit" },
  );
  await precompressFiles(outputDirectory);
}
