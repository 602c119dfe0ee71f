import { addToDigest, EMPTY_DIGEST } from "@sumizora/core";
import pg from "pg";
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished } from "vitest";

import {
  createClient,
  downloadReviews,
  getIds,
  PASSWORD,
  runInParallel,
} from "./support/api-client.ts";
import { createDeployment, type Deployment } from "./support/deployment.ts";
import { createTestReviews } from "./support/reviews.ts";
import { HAS_POSTGRES } from "./support/temporary-database.ts";
import { createEmail } from "./support/test-api.ts";

const OTHER_CONNECTIONS_SQL =
  "FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()";

async function signUp(deployment: Deployment, serverUrl: string) {
  const account = await deployment.completeFlow(serverUrl, "signup", {
    email: createEmail(),
    password: PASSWORD,
  });
  return { ...account, ...createClient(serverUrl, account.token) };
}

/** Holds the row lock that the user's uploads need, so that they stay in flight. */
async function blockUploads({ database }: Deployment, userId: string) {
  const connection = new pg.Client(database.url);
  await connection.connect();
  onTestFinished(() => connection.end());
  await connection.query("BEGIN");
  await connection.query("SELECT FROM sync_heads WHERE user_id = $1 FOR UPDATE", [userId]);
  const listBlocked = () =>
    database.query(`SELECT ${OTHER_CONNECTIONS_SQL} AND wait_event_type = 'Lock'`);
  return {
    waitUntilBlocked: (count: number) =>
      expect.poll(listBlocked, { timeout: 30_000 }).toHaveLength(count),
    release: () => connection.end(),
  };
}

/** The timeout argument makes pg_terminate_backend wait until each backend has exited. */
function terminateConnections({ database }: Deployment) {
  return database.query(`SELECT pg_terminate_backend(pid, 30000) ${OTHER_CONNECTIONS_SQL}`);
}

describe.runIf(HAS_POSTGRES)("the production bundle", () => {
  let deployment: Deployment;
  let server;

  beforeAll(async () => {
    deployment = await createDeployment();
    server = await deployment.startServer();
  });

  afterAll(() => deployment.destroy());

  it("resets a password through SMTP", async () => {
    const credentials = {
      email: (await signUp(deployment, server.url)).user.email,
      password: "bamboo kettle morning",
    };
    const { mail, code } = await deployment.completeFlow(server.url, "reset", credentials);
    expect(mail).toMatchObject({
      from: [{ address: "hello@sumizora.test" }],
      to: [{ address: credentials.email }],
      text: expect.stringContaining("Reset your password"),
      html: expect.stringContaining(code),
    });
    await createClient(server.url).post("/auth/signin", credentials).expect(200);
  });

  it("hashes a password with 19 MiB and two passes of argon2id", async () => {
    const { user } = await signUp(deployment, server.url);
    const [row] = await deployment.database.query(`SELECT * FROM users WHERE id = '${user.id}'`);
    expect(row.password_hash).toContain("$argon2id$v=19$m=19456,t=2,p=1$");
  });

  it("has no dev routes", async () => {
    const account = await signUp(deployment, server.url);
    for (const route of ["/dev/accounts", "/dev/entitlement", "/dev/faults"]) {
      await account.post(route, { plan: "yearly" }).expect(404);
    }
  });

  it("grants and revokes an entitlement by the operator command", async () => {
    const account = await signUp(deployment, server.url);
    const runCommand = (...args: string[]) => deployment.runScript("entitlement.mjs", args).exited;
    await runCommand("grant", account.user.email.toUpperCase(), "--plan", "yearly");
    expect((await account.get("/entitlement")).body).toMatchObject({
      status: "active",
      plan: "yearly",
    });
    await runCommand("revoke", account.user.email);
    expect((await account.get("/entitlement")).body.status).toBe("canceled");
  });

  it("stops with the name of a missing setting", async () => {
    const { exited } = deployment.runScript("server.mjs", [], { SMTP_URL: undefined });
    expect(await exited).toEqual({ exitCode: 1, output: "SMTP_URL is not set.\n" });
  });
});

describe.runIf(HAS_POSTGRES)("an interrupted deployment", () => {
  let deployment: Deployment;

  beforeEach(async () => {
    deployment = await createDeployment();
    // Registered first, so that it runs after a test has closed its own connections.
    onTestFinished(() => deployment.destroy());
  });

  it("finishes an upload on SIGTERM and exits with code 0, having logged no request", async () => {
    const server = await deployment.startServer();
    const account = await signUp(deployment, server.url);
    const lock = await blockUploads(deployment, account.user.id);
    const status = account
      .post("/reviews/batch", createTestReviews(5))
      .then((response) => response.status);
    await lock.waitUntilBlocked(1);

    server.child.kill("SIGTERM");
    const isHealthy = () =>
      account.get("/health").then(
        ({ ok }) => ok,
        () => false,
      );
    await expect.poll(isHealthy, { timeout: 30_000 }).toBe(false);
    await lock.release();

    expect(await status).toBe(200);
    expect(await server.exited).toEqual({
      exitCode: 0,
      output: expect.stringMatching(/^Sumizora is listening on port \d+\.\n$/),
    });
  });

  it("stores each acknowledged review once when an instance is killed and connections are cut", async () => {
    // The writers run at full speed, which could reach the default limit.
    const [server, serverToKill] = await runInParallel(2, () =>
      deployment.startServer({ ACCOUNT_RATE_LIMIT: "1000000" }),
    );
    const account = await signUp(deployment, server.url);
    const clients = [account, createClient(serverToKill.url, account.token)];
    const acknowledgedIds: string[] = [];
    let failureCount = 0;
    let isUploading = true;
    let isTestFinished = false;

    async function uploadWithRetry(client, batch) {
      const response = await client.post("/reviews/batch", batch).catch(() => null);
      if (response?.ok) return acknowledgedIds.push(...response.body.acceptedIds);
      failureCount++;
      if (!isTestFinished) await uploadWithRetry(account, batch);
    }
    function waitForMoreUploads() {
      const targetCount = acknowledgedIds.length + 400;
      return expect
        .poll(() => acknowledgedIds.length, { timeout: 30_000 })
        .toBeGreaterThan(targetCount);
    }

    onTestFinished(() => void (isTestFinished = true));
    const writers = runInParallel(4, async (index) => {
      while (isUploading && !isTestFinished) {
        await uploadWithRetry(clients[index % 2], createTestReviews(50));
      }
    });
    await waitForMoreUploads();
    const lock = await blockUploads(deployment, account.user.id);
    await lock.waitUntilBlocked(4);
    // The system may assign the killed instance's port to another test's server.
    clients[1] = account;
    serverToKill.child.kill("SIGKILL");
    await serverToKill.exited;
    await lock.release();
    await waitForMoreUploads();
    await terminateConnections(deployment);
    await waitForMoreUploads();
    isUploading = false;
    await writers;

    const { reviews, digest } = await downloadReviews(account);
    expect(failureCount).toBeGreaterThanOrEqual(2);
    expect(getIds(reviews)).toEqual(acknowledgedIds.sort());
    expect(digest).toEqual(addToDigest(EMPTY_DIGEST, acknowledgedIds));
  });
});
