import { execFileSync } from "node:child_process";

import { ROOT_DIRECTORY } from "../content/files.ts";
import { EXPO_CLI_PATH, EXPO_OFFLINE_VARIABLES } from "../expo-cli.ts";

interface ExportPaths {
  projectDirectory: string;
  /** An absolute path. */
  outputDirectory: string;
}

/** Exports with an empty API address, which the web app takes as its own origin. */
export function runExpoExport({ projectDirectory, outputDirectory }: ExportPaths, flags: string[]) {
  execFileSync(
    process.execPath,
    [EXPO_CLI_PATH, "export", "--output-dir", outputDirectory, ...flags],
    {
      cwd: projectDirectory,
      stdio: "inherit",
      env: {
        ...EXPO_OFFLINE_VARIABLES,
        ...process.env,
        EXPO_NO_DOTENV: "1",
        EXPO_PUBLIC_API_URL: "",
      },
    },
  );
}

/** Exports the web app with a service worker. */
export function exportWebApp(paths: ExportPaths) {
  runExpoExport(paths, ["--platform", "web"]);
  execFileSync(
    process.execPath,
    ["--import", "tsx", "scripts/build-service-worker.ts", paths.outputDirectory],
    { cwd: ROOT_DIRECTORY, stdio: "inherit" },
  );
}
