import { MS_PER_DAY } from "@sumizora/core";
import { describe, expect, test } from "vitest";

import { createSignedInApp, createSignedInPair, SYNC_DELAY_MS } from "./support/device";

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

describe("own stories", () => {
  test.each([
    ["A later story.", "A later story."],
    [" \n", null],
  ])("keep the later edit, %j", async (laterText, expectedStory) => {
    const users = await editConcurrently(
      ({ stories }) => stories.saveStory("休", "The earlier story."),
      ({ stories }) => stories.saveStory("休", laterText),
    );
    users.forEach(({ stories }) => expect(stories.getStory("休")).toBe(expectedStory));
  });

  test("keep an edit that is made during the upload of the previous one", async () => {
    const { app, device, server, account } = await createSignedInApp();
    device.transport = async (request) => {
      if (request.body?.[0]?.value === "Draft.") app.user.stories.saveStory("休", "Final.");
      return server.handleRequest(request);
    };
    app.user.stories.saveStory("休", "Draft.");
    await device.clock.advanceBy(SYNC_DELAY_MS);
    expect(app.user.stories.getStory("休")).toBe("Final.");
    expect(account.storyLog.at(-1).value).toBe("Final.");
  });

  test("are resent to a server that was restored from a backup", async () => {
    const { app, account } = await createSignedInApp();
    app.user.stories.saveStory("休", "Mine.");
    await app.syncNow();
    account.storyLog = [];
    await app.syncNow();
    expect(account.storyLog).toMatchObject([{ kanjiId: "休", value: "Mine." }]);
  });

  test("are downloaded again when the stored value is corrupt", async () => {
    const { app, device } = await createSignedInApp();
    app.user.stories.saveStory("休", "Mine.");
    await app.syncNow();
    device.disk.corruptValue("stories/");
    await app.syncNow();
    expect(app.user.stories.getStory("休")).toBe("Mine.");
  });
});
