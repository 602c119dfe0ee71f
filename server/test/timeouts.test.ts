import { once } from "node:events";
import { Agent, request } from "node:http";

import { Logger } from "@nestjs/common";
import pg from "pg";
import { Sequelize } from "sequelize-typescript";
import { expect, it, onTestFinished, vi } from "vitest";

import { SOCKET_TIMEOUT_MS } from "../src/database/timeouts.ts";
import { SHUTDOWN_TIMEOUT_MS } from "../src/http/shutdown-deadline.ts";
import { describeInMemory, describeOnPostgres, type TestApi } from "./support/test-api.ts";

const BLOCKED_QUERIES_SQL =
  "FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))";

function waitUntilNotListening(api: TestApi) {
  return expect.poll(() => api.app.getHttpServer().listening, { timeout: 30_000 }).toBe(false);
}

/** Starts a request whose query waits for a lock. `socket` is that query's connection. */
async function startBlockedRequest(api: TestApi) {
  vi.spyOn(Logger.prototype, "error").mockImplementationOnce(() => {});
  const account = await api.createAccount();
  const lockHolder = new pg.Client(api.database.url);
  await lockHolder.connect();
  onTestFinished(() => lockHolder.end());
  await lockHolder.query("BEGIN; LOCK TABLE entitlements");

  const query = vi.spyOn(pg.Client.prototype, "query");
  const status = account.get("/entitlement").then((response) => response.status);
  await expect
    .poll(() => lockHolder.query(`SELECT ${BLOCKED_QUERIES_SQL}`), { timeout: 30_000 })
    .toMatchObject({ rowCount: 1 });
  const callIndex = query.mock.calls.findIndex(([sql]) => /FROM "entitlements"/.test(sql));
  return { lockHolder, status, socket: query.mock.contexts[callIndex].connection.stream };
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

    vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"], shouldClearNativeTimers: true });
    const closing = api.app.close();
    await waitUntilNotListening(api);
    await vi.advanceTimersByTimeAsync(SHUTDOWN_TIMEOUT_MS);
    await closing;
    expect(await failure).toMatchObject([{ code: "ECONNRESET" }]);
  });
});

describeInMemory("shutdown with a keep-alive client", (api) => {
  it("closes the connection as soon as its request has ended", async () => {
    const slowRequest = request(`${api.url}/auth/signin`, {
      method: "POST",
      headers: { "content-type": "application/json" },
      agent: new Agent({ keepAlive: true }),
    });
    slowRequest.write("{");
    const server = api.app.getHttpServer();
    await once(server, "request");

    const closeAllConnections = vi.spyOn(server, "closeAllConnections");
    const closing = api.app.close();
    await waitUntilNotListening(api);
    slowRequest.end("}");
    await Promise.all([once(slowRequest, "response"), closing]);
    expect(closeAllConnections).not.toHaveBeenCalled();
  });
});

describeOnPostgres("a query", (api) => {
  it.each([
    ["statement_timeout", "1min"],
    ["idle_in_transaction_session_timeout", "15s"],
  ])("runs with %s = %s", async (name, value) => {
    const settings = await api.app.get(Sequelize).query(`SHOW ${name}`, { plain: true });
    expect(settings).toEqual({ [name]: value });
  });
});

// Each failure below has its own app, because a pool hands out a terminated connection until its
// socket has closed.

for (const name of ["pg_cancel_backend", "pg_terminate_backend"]) {
  describeOnPostgres(`a query interrupted by ${name}`, (api) => {
    it("gives a 503", async () => {
      const { lockHolder, status } = await startBlockedRequest(api);
      await lockHolder.query(`SELECT ${name}(pid) ${BLOCKED_QUERIES_SQL}`);
      expect(await status).toBe(503);
    });
  });
}

describeOnPostgres("a query whose socket closes without a reply", (api) => {
  it("gives a 503", async () => {
    const { socket, status } = await startBlockedRequest(api);
    socket.destroy();
    expect(await status).toBe(503);
  });
});

describeOnPostgres("a query that gets no answer", (api) => {
  it("gives a 503 when its socket times out", async () => {
    const { socket, status } = await startBlockedRequest(api);
    expect(socket.timeout).toBe(SOCKET_TIMEOUT_MS);
    // Fake timers do not apply to sockets.
    socket.setTimeout(1);
    expect(await status).toBe(503);
  });
});
