import { once } from "node:events";
import { request } from "node:http";

import { Logger } from "@nestjs/common";
import pg from "pg";
import { expect, it, onTestFinished, vi } from "vitest";

import { QUERY_TIMEOUT_MS } from "../src/database/query-timeout.ts";
import { SHUTDOWN_TIMEOUT_MS } from "../src/http/shutdown-deadline.ts";
import { describeInMemory, describeOnPostgres } from "./support/test-api.ts";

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

describeOnPostgres("a query that gets no answer", (api) => {
  it("fails its request with a 503", async () => {
    const account = await api.createAccount();
    const lockHolder = new pg.Client(api.database.url);
    await lockHolder.connect();
    onTestFinished(() => lockHolder.end());
    await lockHolder.query("BEGIN; LOCK TABLE entitlements");
    vi.spyOn(Logger.prototype, "error").mockImplementationOnce(() => {});

    mockTimeouts();
    const status = account.get("/entitlement").then((response) => response.status);
    await expect
      .poll(
        () =>
          lockHolder.query(
            "SELECT FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid)) AND NOT granted",
          ),
        { timeout: 30_000 },
      )
      .toMatchObject({ rowCount: 1 });
    await vi.advanceTimersByTimeAsync(QUERY_TIMEOUT_MS);
    expect(await status).toBe(503);
  });
});
