import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { rm } from "node:fs/promises";
import path from "node:path";

import { signInResponseSchema } from "@sumizora/core";

import { startInbox } from "../../../dev/server/inbox.ts";
import { ROOT_DIRECTORY } from "../../../scripts/content/files.ts";
import { bundleServer } from "../../../scripts/release/bundle-server.ts";
import { createTemporaryDatabase } from "./temporary-database.ts";

type Settings = Record<string, string | undefined>;

function startProcess(commandLine: string[], settings: Settings) {
  const child = spawn(process.execPath, commandLine, { env: settings });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (data) => (output += data));
  const exited = once(child, "close").then(([exitCode]) => ({ exitCode, output }));
  return { child, exited };
}

async function waitUntilListening({ child, exited }: ReturnType<typeof startProcess>) {
  const [firstLine] = await Promise.race([
    once(child.stdout, "data"),
    exited.then(({ output }) => [output]),
  ]);
  const port = String(firstLine).match(/listening on port (\d+)/)?.[1];
  if (!port) throw new Error(`The server did not start: ${firstLine}`);
  return `http://127.0.0.1:${port}`;
}

async function postJson(url: string, body: object): Promise<unknown> {
  const headers = { "content-type": "application/json" };
  const response = await fetch(url, { method: "POST", headers, body: JSON.stringify(body) });
  return response.json();
}

/** The production bundle as child processes, with an empty database and a real SMTP server. */
export async function createDeployment() {
  // Inside the workspace, so that the bundle resolves its dependencies.
  const directory = path.join(ROOT_DIRECTORY, "server/dist", randomUUID());
  const [database, inbox] = await Promise.all([
    createTemporaryDatabase(),
    startInbox({ smtp: 0, web: 0 }),
    bundleServer(directory),
  ]);
  const settings = {
    DATABASE_URL: database.url,
    SMTP_URL: inbox.smtpUrl,
    SMTP_FROM: "Sumizora <hello@sumizora.test>",
    HOST: "127.0.0.1",
    PORT: "0",
  };
  const processes: ReturnType<typeof startProcess>[] = [];

  function runScript(fileName: string, args: string[] = [], overrides: Settings = {}) {
    const started = startProcess([path.join(directory, fileName), ...args], {
      ...settings,
      ...overrides,
    });
    processes.push(started);
    return started;
  }

  async function startServer(overrides?: Settings) {
    const server = runScript("server.mjs", [], overrides);
    return { ...server, url: await waitUntilListening(server) };
  }

  /** Requests a code from the route `flow`, reads it from the delivered mail, and confirms it. */
  async function completeFlow(
    serverUrl: string,
    flow: "signup" | "reset",
    credentials: { email: string; password: string },
  ) {
    const [[mail]] = await Promise.all([
      once(inbox.smtpServer, "new"),
      postJson(`${serverUrl}/auth/${flow}`, credentials),
    ]);
    const code = mail.subject.match(/\d{6}/)?.[0];
    const response = await postJson(`${serverUrl}/auth/confirm`, { ...credentials, code });
    return { ...signInResponseSchema.parse(response), mail, code };
  }

  async function destroy() {
    for (const { child } of processes) child.kill("SIGKILL");
    await Promise.all(processes.map(({ exited }) => exited));
    await Promise.all([database.drop(), inbox.stop(), rm(directory, { recursive: true })]);
  }

  return { database, runScript, startServer, completeFlow, destroy };
}

export type Deployment = Awaited<ReturnType<typeof createDeployment>>;
