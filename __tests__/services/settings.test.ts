import { MS_PER_DAY } from "@sumizora/core";
import { describe, expect, test } from "vitest";

import {
  createDevice,
  createSignedInApp,
  createSignedInPair,
  SYNC_DELAY_MS,
} from "./support/device";

/** Applies `earlierEdit` and, a minute later, `laterEdit` offline. The later edit syncs first. */
async function editConcurrently(earlierEdit, laterEdit) {
  const [first, second] = await createSignedInPair();
  second.device.clock.shiftWallTime(60_000);
  earlierEdit(first.app.user);
  laterEdit(second.app.user);
  for (const { app } of [second, first, second]) await app.syncNow();
  return [first.app.user, second.app.user];
}

describe("settings", () => {
  test("survive a restart offline", async () => {
    const { app, device } = await createSignedInApp();
    device.setOnline(false);
    app.user.settings.updateSettings({ dailySize: 30 });
    expect(app.restart().user.settings.store.getState().dailySize).toBe(30);
  });

  test("keep the later edit of each setting", async () => {
    const users = await editConcurrently(
      ({ settings }) => settings.updateSettings({ dailySize: 10, writingEnabled: false }),
      ({ settings }) => settings.updateSettings({ dailySize: 20 }),
    );
    for (const { settings } of users) {
      expect(settings.store.getState()).toMatchObject({ dailySize: 20, writingEnabled: false });
    }
  });

  test("keep a newer edit when a later one changes nothing", async () => {
    const users = await editConcurrently(
      ({ settings }) => settings.updateSettings({ timeZone: "Asia/Tokyo" }),
      ({ settings }) => settings.updateSettings({ timeZone: "UTC" }),
    );
    users.forEach(({ settings }) => expect(settings.store.getState().timeZone).toBe("Asia/Tokyo"));
  });

  test.each([
    [{ dailySize: 30 }, 30],
    [{}, 16],
  ])(
    "after %j, a step from the default size before the first sync gives %i",
    async (edit, size) => {
      const { server, app: firstApp } = await createSignedInApp();
      firstApp.user.settings.updateSettings(edit);
      await firstApp.syncNow();

      const device = createDevice(server, { seed: 2 });
      const { transport } = device;
      device.transport = (request) => (request.token ? Promise.reject() : transport(request));
      device.clock.shiftWallTime(60_000);
      const app = device.launchApp();
      await app.signIn();
      app.user.settings.updateSettings({ dailySize: 16 });
      device.transport = transport;
      await app.syncNow();
      expect(app.user.settings.store.getState().dailySize).toBe(size);
    },
  );

  test("can be edited after the clock is set back", async () => {
    const { app, device, account } = await createSignedInApp();
    app.user.settings.updateSettings({ dailySize: 10 });
    await app.syncNow();
    device.clock.shiftWallTime(-MS_PER_DAY);
    app.user.settings.updateSettings({ dailySize: 20 });
    await device.clock.advanceBy(SYNC_DELAY_MS);
    expect(account.settings.dailySize.value).toBe(20);
  });

  test("take the time zone from the account's first device", async () => {
    const { server } = await createSignedInApp({ timeZone: "Asia/Tokyo" });
    const { app } = await createSignedInApp({ server, timeZone: "Europe/Berlin" });
    expect(app.user.settings.store.getState().timeZone).toBe("Asia/Tokyo");
  });
});
