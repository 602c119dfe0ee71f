import { once } from "node:events";
import { request } from "node:http";

import { Logger } from "@nestjs/common";
import pg from "pg";
import { Sequelize } from "sequelize-typescript";
import { expect, it, onTestFinished, vi } from "vitest";

import { QUERY_TIMEOUT_MS } from "../src/database/query-timeout.ts";
import { SHUTDOWN_TIMEOUT_MS } from "../src/http/shutdown-deadline.ts";
import { describeInMemory, describeOnPostgres } from "./support/test-api.ts";

const BLOCKED_QUERIES_SQL =
  "FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))";

function mockTimeouts() {
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"], shouldClearNativeTimers: true });
}

describeInMemory("shutdown", (api) => {
  it("disconnects a client that stalls in mid-request", async () => {
    const stalledRequest = request(`${api.url}/auth/signin`, {
      method: "POST",
      headers: { "content-type": "application/json" },
    });
    const failure = once(stalledRequest, "error");
    stalledRequest.write("{");
    await once(api.app.getHttpServer(), "request");

    mockTimeouts();
    await Promise.all([api.app.close(), vi.advanceTimersByTimeAsync(SHUTDOWN_TIMEOUT_MS)]);
    expect(await failure).toMatchObject([{ code: "ECONNRESET" }]);
  });
});

describeOnPostgres("a query", (api) => {
  /** Starts a request whose query waits for a lock. */
  async function startBlockedRequest() {
    vi.spyOn(Logger.prototype, "error").mockImplementationOnce(() => {});
    const account = await api.createAccount();
    const lockHolder = new pg.Client(api.database.url);
    await lockHolder.connect();
    onTestFinished(() => lockHolder.end());
    await lockHolder.query("BEGIN; LOCK TABLE entitlements");

    const status = account.get("/entitlement").then((response) => response.status);
    await expect
      .poll(() => lockHolder.query(`SELECT ${BLOCKED_QUERIES_SQL}`), { timeout: 30_000 })
      .toMatchObject({ rowCount: 1 });
    return { lockHolder, status };
  }

  it("has a time limit in PostgreSQL", async () => {
    const settings = await api.app.get(Sequelize).query("SHOW statement_timeout", { plain: true });
    expect(settings).toEqual({ statement_timeout: "1min" });
  });

  it("gives a 503 when PostgreSQL cancels it", async () => {
    const { lockHolder, status } = await startBlockedRequest();
    await lockHolder.query(`SELECT pg_cancel_backend(pid) ${BLOCKED_QUERIES_SQL}`);
    expect(await status).toBe(503);
  });

  it("gives a 503 when it gets no answer", async () => {
    mockTimeouts();
    const { status } = await startBlockedRequest();
    await vi.advanceTimersByTimeAsync(QUERY_TIMEOUT_MS);
    expect(await status).toBe(503);
  });
});
