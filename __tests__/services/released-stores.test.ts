import { foldReviews } from "@sumizora/core";
import { describe, expect, test } from "vitest";

import entries from "./fixtures/device-store-1.0.0.json";
import { createDevice, EMAIL, SYNC_DELAY_MS } from "./support/device";
import { createFakeServer } from "./support/fake-server";

// The fixture is what that release wrote to devices. Never regenerate it: migrate it in the app.
describe("a device store from release 1.0.0", () => {
  const EXPECTED_TOTALS = { reviews: 23, xp: 119, durationMs: 92_000 };

  function createUpgradedDevice() {
    const server = createFakeServer();
    const account = server.getAccount(EMAIL);
    server.accountsByToken.set("token-1", account);
    const device = createDevice(server, { entries });
    device.setOnline(false);
    return { device, account };
  }

  test("opens offline with its progress, queue, settings, stories and subscription", () => {
    const { user } = createUpgradedDevice().device.launchApp();
    const { progress, ...counts } = user.reviewLog.store.getState();

    expect(progress.totals).toEqual(EXPECTED_TOTALS);
    expect(progress.itemStates.get("木")).toMatchObject({ stability: 0.8, lapses: 1 });
    expect(progress.itemStates.get("語").stage).toBe("known");
    expect(counts).toEqual({ unsentCount: 2, rejectedCount: 1 });
    expect(user.settings.store.getState()).toMatchObject({
      dailySize: 25,
      timeZone: "Europe/Berlin",
    });
    expect(user.collections.stories.store.getState().values.get("休")).toBe("An unsent story.");
    expect(user.entitlement.store.getState().access).toBe("subscribed");
  });

  test("counts as synced", () => {
    const { user } = createUpgradedDevice().device.launchApp();
    expect(user.sync.store.getState().hasSynced).toBe(true);
  });

  test("replays its chunks when the checkpoint is unusable", () => {
    const { device } = createUpgradedDevice();
    device.disk.removeKeys("checkpoints");
    expect(device.launchApp().getProgress().totals).toEqual(EXPECTED_TOTALS);
  });

  test("opens from its checkpoint when the chunks were evicted", () => {
    const { device } = createUpgradedDevice();
    device.disk.removeKeys("chunks");
    expect(device.launchApp().getProgress().totals).toEqual(EXPECTED_TOTALS);
  });

  test("replays its log under this release's rules just after launch, offline", async () => {
    const { device } = createUpgradedDevice();
    const app = device.launchApp();
    await device.clock.advanceBy(SYNC_DELAY_MS);
    const { reviews } = await app.user.reviewLog.exportReviews();
    expect(app.restart().getProgress()).toEqual(foldReviews(reviews));
  });

  test("downloads its log for that replay when the chunks were evicted", async () => {
    const { reviewLog } = createUpgradedDevice().device.launchApp().user;
    const { device, account } = createUpgradedDevice();
    account.reviews = (await reviewLog.exportReviews()).reviews;
    device.disk.removeKeys("chunks");
    device.setOnline(true);
    const app = device.launchApp();
    expect(app.getProgress()).not.toEqual(foldReviews(account.reviews));
    await app.syncNow();
    expect(app.getProgress()).toEqual(foldReviews(account.reviews));
  });

  test("uploads everything to an empty server", async () => {
    const { device, account } = createUpgradedDevice();
    device.launchApp();
    device.setOnline(true);
    await device.clock.advanceBy(SYNC_DELAY_MS);
    expect(account.reviews).toHaveLength(24);
    expect(account.editLogs.stories).toHaveLength(2);
  });
});
