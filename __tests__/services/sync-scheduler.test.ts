import { describe, expect, test } from "vitest";

import { REQUEST_TIMEOUT_MS } from "@/services/api/http-client";
import { getRetryDelay } from "@/services/sync/backoff";
import { SYNC_INTERVAL_MS } from "@/services/sync/sync-scheduler";

import { createDevice, createSignedInApp, SYNC_DELAY_MS } from "./support/device";
import { createErrorResponse } from "./support/fake-server";
import { createAnswer, createHistory } from "./support/reviews";
import { failAfterRequests } from "./support/transports";

const TEN_MINUTES_MS = 600_000;

test("syncs just after launch, and not during it", async () => {
  const setup = await createSignedInApp();
  setup.account.reviews = createHistory(3);
  const app = setup.app.restart();
  await setup.device.clock.advanceBy(0);
  expect(app.getProgress().totals.reviews).toBe(0);
  await setup.device.clock.advanceBy(250);
  expect(app.getProgress().totals.reviews).toBe(3);
});

test("syncs on return to the foreground", async () => {
  const { app, device, account } = await createSignedInApp();
  account.reviews = createHistory(3);
  app.emitForeground();
  await device.clock.advanceBy(0);
  expect(app.getProgress().totals.reviews).toBe(3);
});

describe("an app that is left open", () => {
  test("keeps fetching the reviews of other devices", async () => {
    const { app, device, account } = await createSignedInApp();
    await device.clock.advanceBy(TEN_MINUTES_MS);
    account.reviews = createHistory(3);
    await device.clock.advanceBy(SYNC_INTERVAL_MS + 1_000);
    expect(app.getProgress().totals.reviews).toBe(3);
  });

  test("sends nothing in the background", async () => {
    const { device } = await createSignedInApp();
    device.isInForeground = false;
    device.requests.length = 0;
    await device.clock.advanceBy(TEN_MINUTES_MS);
    expect(device.requests).toEqual([]);
  });
});

describe("the time of the last sync", () => {
  const getLastSyncTime = (app) => app.user.sync.store.getState().lastSyncedAt;

  test("survives a restart", async () => {
    const { app, device } = await createSignedInApp();
    expect(getLastSyncTime(app.restart())).toBe(device.clock.now());
  });

  test("is not advanced by a run that fetches only the settings", async () => {
    const { app, device } = await createSignedInApp();
    const signInTime = device.clock.now();
    app.user.settings.updateSettings({ dailySize: 20 });
    await device.clock.advanceBy(SYNC_DELAY_MS);
    expect(getLastSyncTime(app)).toBe(signInTime);
  });
});

describe("an interrupted first sync", () => {
  async function interruptFirstSync() {
    const { server, account } = await createSignedInApp();
    account.reviews = createHistory(1_200);
    const device = createDevice(server, { seed: 2 });
    failAfterRequests(device, "/reviews", 2);
    const app = device.launchApp();
    await app.signIn();
    return { app, device };
  }

  test("reports how much it has downloaded", async () => {
    const { downloadStore } = (await interruptFirstSync()).app.user.reviewLog;
    expect(downloadStore.getState()).toEqual({ downloadedCount: 1_000, totalCount: 1_200 });
  });

  test("does not count as a sync after a restart", async () => {
    const { app } = await interruptFirstSync();
    expect(app.restart().user.sync.store.getState().hasSynced).toBe(false);
  });

  test("does not say that the progress is on this device", async () => {
    const { device } = await interruptFirstSync();
    expect(device.toasts).toEqual([expect.not.stringContaining("this device")]);
  });
});

describe("a false offline report", () => {
  test("does not stop an upload", async () => {
    const { app, device, account } = await createSignedInApp();
    device.network.setState({ isOnline: false });
    app.recordReviews([createAnswer()]);
    await device.clock.advanceBy(SYNC_DELAY_MS);
    expect([account.reviews.length, app.getSyncStatus()]).toEqual([1, "synced"]);
  });

  test("that outlasts a real outage is ended by a retry", async () => {
    const { app, device } = await createSignedInApp();
    device.setOnline(false);
    await device.clock.advanceBy(TEN_MINUTES_MS);
    device.isConnected = true;
    await device.clock.advanceBy(TEN_MINUTES_MS / 2);
    expect(app.getSyncStatus()).toBe("synced");
  });
});

describe("offline", () => {
  async function recordOffline() {
    const setup = await createSignedInApp();
    setup.device.setOnline(false);
    setup.app.recordReviews([createAnswer()]);
    await setup.device.clock.advanceBy(TEN_MINUTES_MS);
    return setup;
  }

  test("is not an error", async () => {
    const { app, device } = await recordOffline();
    expect(app.getSyncStatus()).toBe("offline");
    expect([...device.toasts, ...device.reportedErrors]).toEqual([]);
  });

  test("ends with an immediate sync", async () => {
    const { device, account } = await recordOffline();
    device.setOnline(true);
    await device.clock.advanceBy(0);
    expect(account.reviews).toHaveLength(1);
  });
});

async function recordWithTransport(transport) {
  const setup = await createSignedInApp();
  const workingTransport = setup.device.transport;
  setup.device.transport = transport;
  setup.device.requests.length = 0;
  setup.app.recordReviews([createAnswer()]);
  await setup.device.clock.advanceBy(SYNC_DELAY_MS + REQUEST_TIMEOUT_MS);
  return { ...setup, workingTransport };
}

describe.each([
  ["a 500", async () => createErrorResponse("internal_error")],
  ["a timeout", () => new Promise(() => {})],
  ["a captive portal's page", async () => ({ status: 200, body: "<html>" })],
  ["a proxy's 401", async () => ({ status: 401, body: "<html>" })],
])("%s", (_, transport) => {
  test("causes one toast and one report, however often it repeats", async () => {
    const { device } = await recordWithTransport(transport);
    await device.clock.advanceBy(TEN_MINUTES_MS);
    expect(device.requests.length).toBeGreaterThan(5);
    expect(device.toasts).toEqual([expect.stringContaining("Couldn’t sync")]);
    expect(device.reportedErrors).toHaveLength(1);
  });

  test("is retried until the upload succeeds", async () => {
    const { app, device, account, workingTransport } = await recordWithTransport(transport);
    device.transport = workingTransport;
    await device.clock.advanceBy(TEN_MINUTES_MS);
    expect(account.reviews).toHaveLength(1);
    expect(app.getSyncStatus()).toBe("synced");
  });
});

describe("backoff", () => {
  test("doubles from two seconds up to five minutes", () => {
    const delays = [1, 2, 3, 9, 5_000].map((count) => getRetryDelay(count, null, () => 1));
    expect(delays).toEqual([2_000, 4_000, 8_000, 300_000, 300_000]);
  });

  test("has jitter of up to half the delay", () => {
    expect(getRetryDelay(3, null, () => 0)).toBe(4_000);
  });

  test("applies to answers that are recorded during a slow request", async () => {
    const { app, device } = await createSignedInApp();
    device.transport = () => new Promise(() => {});
    device.requests.length = 0;
    for (let index = 0; index < 5; index++) {
      app.recordReviews([createAnswer()]);
      await device.clock.advanceBy(SYNC_DELAY_MS);
    }
    const [firstRequest, retry] = device.requests;
    expect(retry.time - firstRequest.time).toBeGreaterThanOrEqual(REQUEST_TIMEOUT_MS + 1_000);
  });

  test("waits as long as the server asks, even while the learner keeps studying", async () => {
    const { app, device } = await recordWithTransport(async () =>
      createErrorResponse("rate_limited", { retryAfterSeconds: 120 }),
    );
    app.recordReviews([createAnswer()]);
    await device.clock.advanceBy(90_000);
    expect(device.requests).toHaveLength(1);
  });
});
