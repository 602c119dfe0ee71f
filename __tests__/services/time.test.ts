import { MS_PER_DAY, MS_PER_MINUTE } from "@sumizora/core";
import { describe, expect, test } from "vitest";

import { createSignedInApp } from "./support/device";

const getAccess = (app) => app.user.entitlement.store.getState().access;

test("today changes at midnight in the learner's time zone", async () => {
  // The clock starts at 18:00 in Tokyo.
  const { app, device } = await createSignedInApp({ timeZone: "Asia/Tokyo" });
  await device.clock.advanceBy(MS_PER_DAY / 4 - 1);
  expect(app.user.todayStore.getState()).toBe("2026-03-10");
  await device.clock.advanceBy(1);
  expect(app.user.todayStore.getState()).toBe("2026-03-11");
});

describe("the cached entitlement", () => {
  async function createOfflineSubscriber() {
    const setup = await createSignedInApp();
    setup.account.entitlement.status = "active";
    await setup.app.user.entitlement.refresh();
    setup.device.setOnline(false);
    return setup;
  }

  test("survives a failed refresh and a restart", async () => {
    const { app } = await createOfflineSubscriber();
    await expect(app.user.entitlement.refresh()).rejects.toThrow("network error");
    expect(getAccess(app.restart())).toBe("subscribed");
  });

  test("is stale on return to the foreground after seven days", async () => {
    const { app, device } = await createOfflineSubscriber();
    device.clock.shiftWallTime(7 * MS_PER_DAY);
    app.emitForeground();
    expect(getAccess(app)).toBe("stale");
  });

  test("stays stale when the clock is set back between launches", async () => {
    const { app, device } = await createOfflineSubscriber();
    device.clock.shiftWallTime(8 * MS_PER_DAY);
    const staleApp = app.restart();
    device.clock.shiftWallTime(-7 * MS_PER_DAY);
    expect(getAccess(staleApp.restart())).toBe("stale");
  });

  test("is refreshed when it turns stale while the app is open and online", async () => {
    const { app, device } = await createOfflineSubscriber();
    device.setOnline(true);
    await device.clock.advanceBy(0);
    device.clock.shiftWallTime(-MS_PER_DAY);
    await device.clock.advanceBy(62_000);
    expect(getAccess(app)).toBe("subscribed");
  });

  test("ignores a slow response from before a purchase", async () => {
    const { app, device, account } = await createSignedInApp();
    const { transport, clock } = device;
    const oldResponse = { status: 200, body: { ...account.entitlement } };
    device.transport = () =>
      new Promise((resolve) => clock.startTimer(() => resolve(oldResponse), 500));
    const slowRefresh = app.user.entitlement.refresh();

    device.transport = transport;
    account.entitlement.status = "active";
    await app.user.entitlement.refresh();
    await Promise.all([slowRefresh, clock.advanceBy(500)]);
    expect(getAccess(app)).toBe("subscribed");
  });
});

describe("a payment that the server has not confirmed", () => {
  const isPaymentPending = (app) => app.user.entitlement.store.getState().isPaymentPending;

  async function createPaidApp() {
    const setup = await createSignedInApp();
    setup.app.user.entitlement.recordPayment();
    return setup;
  }

  test("is still pending after a restart", async () => {
    const { app } = await createPaidApp();
    expect(isPaymentPending(app.restart())).toBe(true);
  });

  test("unlocks the app soon after the server confirms it", async () => {
    const { app, device, account } = await createPaidApp();
    account.entitlement.status = "active";
    await device.clock.advanceBy(2 * MS_PER_MINUTE);
    expect(getAccess(app)).toBe("subscribed");
  });

  test("is no longer pending after an hour", async () => {
    const { app, device } = await createPaidApp();
    await device.clock.advanceBy(61 * MS_PER_MINUTE);
    expect(isPaymentPending(app)).toBe(false);
  });
});
