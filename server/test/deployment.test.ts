import { addToDigest, EMPTY_DIGEST } from "@sumizora/core";
import pg from "pg";
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from "vitest";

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

describe.runIf(HAS_POSTGRES)("the production bundle", () => {
  let deployment: Deployment;
  let server, serverToKill, serverToStop;

  beforeAll(async () => {
    deployment = await createDeployment();
    [server, serverToKill, serverToStop] = await runInParallel(3, () => deployment.startServer());
  });

  afterAll(() => deployment.destroy());

  async function signUp(instance = server) {
    const account = await deployment.completeFlow(instance.url, "signup", {
      email: createEmail(),
      password: PASSWORD,
    });
    return { ...account, ...createClient(instance.url, account.token) };
  }

  /** Holds the row lock that the user's uploads need, so that they stay in flight. */
  async function blockUploads(userId: string) {
    const connection = new pg.Client(deployment.database.url);
    await connection.connect();
    await connection.query("BEGIN");
    await connection.query("SELECT FROM sync_heads WHERE user_id = $1 FOR UPDATE", [userId]);
    const listBlocked = () =>
      deployment.database.query(`SELECT ${OTHER_CONNECTIONS_SQL} AND wait_event_type = 'Lock'`);
    return {
      waitUntilBlocked: (count: number) =>
        expect.poll(listBlocked, { timeout: 30_000 }).toHaveLength(count),
      release: () => connection.end(),
    };
  }

  it("resets a password through SMTP", async () => {
    const credentials = { email: (await signUp()).user.email, password: "bamboo kettle morning" };
    const { mail, code } = await deployment.completeFlow(server.url, "reset", credentials);
    expect(mail).toMatchObject({
      from: [{ address: "hello@sumizora.test" }],
      to: [{ address: credentials.email }],
      text: expect.stringContaining("Reset your password"),
      html: expect.stringContaining(code),
    });
    await createClient(server.url).post("/auth/signin", credentials).expect(200);
  });

  it("has no dev routes", async () => {
    const account = await signUp();
    for (const route of ["/dev/accounts", "/dev/entitlement", "/dev/faults"]) {
      await account.post(route, { plan: "yearly" }).expect(404);
    }
  });

  it("grants and revokes an entitlement by the operator command", async () => {
    const account = await signUp();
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

  it("finishes an upload on SIGTERM and exits with code 0, having logged no request", async () => {
    const account = await signUp(serverToStop);
    const lock = await blockUploads(account.user.id);
    const status = account
      .post("/reviews/batch", createTestReviews(5))
      .then((response) => response.status);
    await lock.waitUntilBlocked(1);

    serverToStop.child.kill("SIGTERM");
    const isHealthy = () =>
      account.get("/health").then(
        ({ ok }) => ok,
        () => false,
      );
    await expect.poll(isHealthy, { timeout: 30_000 }).toBe(false);
    await lock.release();

    expect(await status).toBe(200);
    expect(await serverToStop.exited).toEqual({
      exitCode: 0,
      output: expect.stringMatching(/^Sumizora is listening on port \d+\.\n$/),
    });
  });

  it("stores each acknowledged review once when an instance is killed and connections are cut", async () => {
    const account = await signUp();
    const clients = [account, createClient(serverToKill.url, account.token)];
    const acknowledgedIds: string[] = [];
    let failureCount = 0;
    let isUploading = true;

    async function uploadWithRetry(client, batch) {
      const response = await client.post("/reviews/batch", batch).catch(() => null);
      if (response?.ok) return acknowledgedIds.push(...response.body.acceptedIds);
      failureCount++;
      return uploadWithRetry(account, batch);
    }
    function waitForMoreUploads() {
      const targetCount = acknowledgedIds.length + 400;
      return expect
        .poll(() => acknowledgedIds.length, { timeout: 30_000 })
        .toBeGreaterThan(targetCount);
    }

    onTestFinished(() => void (isUploading = false));
    const writers = runInParallel(4, async (index) => {
      while (isUploading) await uploadWithRetry(clients[index % 2], createTestReviews(50));
    });
    await waitForMoreUploads();
    const lock = await blockUploads(account.user.id);
    await lock.waitUntilBlocked(4);
    serverToKill.child.kill("SIGKILL");
    await serverToKill.exited;
    await lock.release();
    await waitForMoreUploads();
    await deployment.database.query(`SELECT pg_terminate_backend(pid) ${OTHER_CONNECTIONS_SQL}`);
    await waitForMoreUploads();
    isUploading = false;
    await writers;

    const { reviews, digest } = await downloadReviews(account);
    expect(failureCount).toBeGreaterThanOrEqual(2);
    expect(getIds(reviews)).toEqual(acknowledgedIds.sort());
    expect(digest).toEqual(addToDigest(EMPTY_DIGEST, acknowledgedIds));
  });
});
