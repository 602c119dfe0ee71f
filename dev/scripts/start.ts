import { type ChildProcess, fork, spawn } from "node:child_process";
import { existsSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";

import { EXPO_CLI_PATH, EXPO_OFFLINE_VARIABLES } from "../../scripts/expo-cli.ts";

const DEV_DIRECTORY = path.resolve(import.meta.dirname, "..");
const PARENT_POLL_INTERVAL_MS = 500;

const children = new Set<ChildProcess>();

function stopChildren(): void {
  for (const child of children) if (!child.killed) child.kill();
}

/** Stops every process when `child` exits, and passes on a failure's exit code. */
function superviseChild(child: ChildProcess): ChildProcess {
  children.add(child);
  return child.on("exit", (exitCode) => {
    children.delete(child);
    if (exitCode) process.exitCode = exitCode;
    stopChildren();
  });
}

/** npm passes a signal only to the shell that runs this script, and dash does not pass it on. */
function stopWhenOrphaned(): void {
  const parentPid = process.ppid;
  setInterval(() => {
    if (process.ppid !== parentPid) stopChildren();
  }, PARENT_POLL_INTERVAL_MS).unref();
}

function startApi(): ChildProcess {
  // Nest's injection needs decorator metadata, which SWC emits and tsx does not.
  return fork(path.join(DEV_DIRECTORY, "server/main.ts"), {
    execArgv: ["--import", "@swc-node/register/esm-register"],
    env: { ...process.env, SWC_NODE_PROJECT: "server/tsconfig.json" },
  });
}

function startExpo(apiPort: number): ChildProcess {
  const appPort = process.env.DEV_APP_PORT || "8081";
  console.log(`\nApp      http://localhost:${appPort} (the first load takes a minute or two)\n`);
  return spawn(process.execPath, [EXPO_CLI_PATH, "start", "--port", appPort], {
    cwd: DEV_DIRECTORY,
    stdio: "inherit",
    env: {
      ...EXPO_OFFLINE_VARIABLES,
      // One bundle, so that a loaded page keeps working when the browser goes offline.
      EXPO_NO_METRO_LAZY: "1",
      EXPO_PUBLIC_API_PORT: String(apiPort),
      ...process.env,
    },
  });
}

const { values: options } = parseArgs({ options: { "api-only": { type: "boolean" } } });
if (existsSync(".env")) process.loadEnvFile();
for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, stopChildren);
stopWhenOrphaned();

superviseChild(startApi()).once("message", (apiPort) => {
  if (!options["api-only"]) superviseChild(startExpo(Number(apiPort)));
});
