import { MS_PER_DAY } from "@sumizora/core";
import { describe, expect, test } from "vitest";

import {
  describeDeletionEffect,
  describeSubscription,
} from "@/services/entitlement/describe-subscription";

import { createSignedInApp } from "./support/device";
import { createErrorResponse } from "./support/fake-server";

const neverRespond = () => new Promise(() => {});
const getState = (app) => app.user.entitlement.store.getState();

describe("a subscriber who returns after eight days", () => {
  async function createAbsentSubscriber() {
    const setup = await createSignedInApp();
    setup.account.entitlement.status = "active";
    await setup.app.user.entitlement.refresh();
    setup.device.clock.shiftWallTime(8 * MS_PER_DAY);
    return setup;
  }

  function returnToForeground(app) {
    app.emitForeground();
    return app;
  }

  test.each([
    ["a launch", (app) => app.restart()],
    ["a return to the foreground", returnToForeground],
  ])("waits three seconds for a hanging server after %s", async (_, openApp) => {
    const { app, device } = await createAbsentSubscriber();
    device.transport = neverRespond;
    const openedApp = openApp(app);
    await device.clock.advanceBy(2_999);
    expect(getState(openedApp).isRevalidating).toBe(true);
    await device.clock.advanceBy(1);
    expect(getState(openedApp)).toMatchObject({ access: "stale", isRevalidating: false });
  });

  test("stops waiting when the server answers", async () => {
    const { app, device } = await createAbsentSubscriber();
    app.emitForeground();
    await device.clock.advanceBy(0);
    expect(getState(app)).toMatchObject({ access: "subscribed", isRevalidating: false });
  });

  test("stops waiting when the request fails", async () => {
    const { app, device } = await createAbsentSubscriber();
    device.transport = async () => createErrorResponse("unavailable");
    app.emitForeground();
    await device.clock.advanceBy(0);
    expect(getState(app)).toMatchObject({ access: "stale", isRevalidating: false });
  });
});

describe("a check after a checkout", () => {
  test("returns the access that the server reports", async () => {
    const { app, account } = await createSignedInApp();
    const refreshEntitlement = async () => void (account.entitlement.status = "active");
    expect(await app.user.entitlement.checkAccess({ refreshEntitlement })).toBe("subscribed");
  });

  test("asks the server when the vendor fails", async () => {
    const { app } = await createSignedInApp();
    const refreshEntitlement = () => Promise.reject(new Error("Vendor failure"));
    expect(await app.user.entitlement.checkAccess({ refreshEntitlement })).toBe("free");
  });

  test("gives up on a hanging server after three seconds", async () => {
    const { app, device } = await createSignedInApp();
    device.transport = neverRespond;
    const access = app.user.entitlement.checkAccess();
    await device.clock.advanceBy(3_000);
    expect(await access).toBeUndefined();
  });

  test("applies a response that arrives after it gave up", async () => {
    const { app, device, account } = await createSignedInApp();
    account.entitlement.status = "active";
    const refreshEntitlement = () =>
      new Promise((resolve) => device.clock.startTimer(resolve, 5_000));
    void app.user.entitlement.checkAccess({ refreshEntitlement });
    await device.clock.advanceBy(5_000);
    expect(getState(app).access).toBe("subscribed");
  });
});

/** The period ends on 9 April in Los Angeles, and on 10 April in Tokyo. */
function createState({ entitlement = {}, ...overrides }) {
  return {
    access: "subscribed",
    isPaymentPending: false,
    hasVendor: true,
    entitlement: {
      status: "active",
      plan: "monthly",
      currentPeriodEnd: "2026-04-09T20:00:00Z",
      cancelAtPeriodEnd: false,
      checkedAt: "2026-04-05T00:00:00Z",
      ...entitlement,
    },
    ...overrides,
  };
}

const CANCELLED = { entitlement: { cancelAtPeriodEnd: true } };
const PAST_DUE = { entitlement: { status: "past_due" } };
const ENDED = { access: "free", entitlement: { status: "canceled", cancelAtPeriodEnd: true } };
const PENDING = { ...ENDED, isPaymentPending: true };

describe("the subscription row", () => {
  const describeOn = (today, overrides, timeZone = "UTC") =>
    describeSubscription(createState(overrides), { today, timeZone });

  test.each([
    ["Renews 9 Apr 2026", {}],
    ["Active until 9 Apr 2026", { hasVendor: false }],
    ["Cancelled. Yours until 9 Apr 2026.", CANCELLED],
    ["Payment due by 9 Apr 2026", PAST_DUE],
    ["Connect to confirm it", { access: "stale" }],
  ])("reads %j before the period's end", (detail, overrides) => {
    expect(describeOn("2026-04-05", overrides)).toEqual({ value: "Monthly", detail });
  });

  test.each([
    ["Connect to confirm it", {}],
    ["Ended 9 Apr 2026. Your progress is kept.", CANCELLED],
    ["Ended 9 Apr 2026. Your progress is kept.", ENDED],
    ["Payment due since 9 Apr 2026", PAST_DUE],
  ])("reads %j after the period's end", (detail, overrides) => {
    expect(describeOn("2026-04-10", overrides).detail).toBe(detail);
  });

  test("does not read Free while a payment is being confirmed", () => {
    expect(describeOn("2026-04-10", PENDING).value).toBe("Confirming");
  });

  test("does not read Free before the server has answered", () => {
    const state = { ...createState({ access: "free" }), entitlement: null };
    expect(describeSubscription(state, {}).value).toBe("Not checked yet");
  });

  test.each([
    ["America/Los_Angeles", "Renews 9 Apr 2026"],
    ["Asia/Tokyo", "Renews 10 Apr 2026"],
  ])("gives the date in %s", (timeZone, detail) => {
    expect(describeOn("2026-04-05", {}, timeZone).detail).toBe(detail);
  });
});

describe("the advice before a deletion", () => {
  test.each([
    ["renewing", {}],
    ["overdue beyond its grace period", { ...PAST_DUE, access: "free" }],
    ["being confirmed", PENDING],
  ])("is to cancel a subscription that is %s", (_, overrides) => {
    expect(describeDeletionEffect(createState(overrides))).toContain("Cancel it");
  });

  test.each([
    ["cancelled", CANCELLED],
    ["granted", { hasVendor: false }],
  ])("is that a %s subscription will not renew", (_, overrides) => {
    expect(describeDeletionEffect(createState(overrides))).toContain("won’t renew");
  });

  test("is absent for an ended subscription", () => {
    expect(describeDeletionEffect(createState(ENDED))).toBeUndefined();
  });
});
