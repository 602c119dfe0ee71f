import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { ROOT_DIRECTORY } from "../../scripts/content/files.ts";
import {
  createTemporaryDatabase,
  HAS_POSTGRES,
} from "../../server/test/support/temporary-database.ts";
import { API_URL, PORTS } from "./environment.ts";

/** Starts the dev server on empty storage, serving `webDirectory`. Returns its stop function. */
export async function startTestServer(webDirectory: string) {
  if (!HAS_POSTGRES) console.log("DATABASE_URL is not set: the browser uses the in-memory stores.");
  const database = HAS_POSTGRES ? await createTemporaryDatabase() : undefined;
  const dataFile = path.join(tmpdir(), `sumizora-${randomUUID()}`);

  const server = spawn(
    process.execPath,
    ["--import", "tsx", "dev/scripts/start.ts", "--api-only"],
    {
      cwd: ROOT_DIRECTORY,
      stdio: ["ignore", "pipe", "inherit"],
      env: {
        ...process.env,
        DATABASE_URL: database?.url ?? "",
        SMTP_URL: "",
        DEV_DATA_FILE: dataFile,
        DEV_INBOX_PORT: String(PORTS.inbox),
        DEV_SMTP_PORT: String(PORTS.smtp),
        HOST: "127.0.0.1",
        PORT: String(PORTS.api),
        IP_RATE_LIMIT: "100000",
        WEB_DIRECTORY: webDirectory,
      },
    },
  );
  const exited = once(server, "exit");
  await new Promise((resolve, reject) => {
    server.stdout.on("data", (output) => String(output).includes(API_URL) && resolve(undefined));
    void exited.then(([code]) => reject(new Error(`The test server exited with code ${code}`)));
  });

  return async function stopTestServer() {
    server.kill();
    await exited;
    await Promise.all([database?.drop(), rm(dataFile, { force: true })]);
  };
}
