import { COLLECTIONS } from "@sumizora/core";
import { describe, expect, test } from "vitest";

import { STORAGE_FULL_MESSAGE } from "@/services/storage/device-storage";

import { createSignedInApp, createSignedInPair, SYNC_DELAY_MS } from "./support/device";
import { failAfterRequests } from "./support/transports";

const getStories = (app) => app.user.collections.stories;
const readStory = (app, key = "休") => getStories(app).store.getState().values.get(key);
const createChanges = (count: number) =>
  Array.from({ length: count }, (_, index) => [`key-${index}`, "A story."]);

/** Returns two devices that hold the same story. The second one's clock is a minute ahead. */
async function shareStory() {
  const [first, second] = await createSignedInPair();
  getStories(first.app).setValue("休", "Shared.");
  for (const { app } of [first, second]) await app.syncNow();
  second.device.clock.shiftWallTime(60_000);
  return [first.app, second.app];
}

test.each([
  ["a later edit", "Later.", "Later."],
  ["a later deletion", null, undefined],
  ["the earlier edit when the later one changes nothing", " Shared. ", "Earlier."],
])("both devices keep %s", async (_, laterValue, expectedValue) => {
  const [first, second] = await shareStory();
  getStories(first).setValue("休", "Earlier.");
  getStories(second).setValue("休", laterValue);
  for (const app of [second, first, second]) await app.syncNow();
  expect([readStory(first), readStory(second)]).toEqual([expectedValue, expectedValue]);
});

test("an edit survives a restart offline", async () => {
  const { app, device } = await createSignedInApp();
  device.setOnline(false);
  getStories(app).setValue("a\\/%", "Mine.");
  expect(readStory(app.restart(), "a\\/%")).toBe("Mine.");
});

test("an edit that is made during the upload of the previous one is uploaded too", async () => {
  const { app, device, server, account } = await createSignedInApp();
  device.transport = async (request) => {
    if (request.body?.[0]?.value === "Draft.") getStories(app).setValue("休", "Final.");
    return server.handleRequest(request);
  };
  getStories(app).setValue("休", "Draft.");
  await device.clock.advanceBy(SYNC_DELAY_MS);
  expect(readStory(app)).toBe("Final.");
  expect(account.editLogs.stories.at(-1).value).toBe("Final.");
});

test("edits are resent to a server that was restored from a backup", async () => {
  const { app, account } = await createSignedInApp();
  getStories(app).setValue("休", "Mine.");
  await app.syncNow();
  account.editLogs.stories = [];
  await app.syncNow();
  expect(account.editLogs.stories).toMatchObject([{ key: "休", value: "Mine." }]);
});

test("a corrupt entry is downloaded again", async () => {
  const { app, device } = await createSignedInApp();
  getStories(app).setValue("休", "Mine.");
  await app.syncNow();
  device.disk.corruptValue("stories/");
  const restartedApp = app.restart();
  await restartedApp.syncNow();
  expect(readStory(restartedApp)).toBe("Mine.");
});

test("a value from a later release is hidden and kept, and blocks no other", async () => {
  const { app, account } = await createSignedInApp();
  account.editLogs.stories = [
    { key: "休", value: { text: "Rest.", picture: "tree" }, editedAt: 1 },
    { key: "林", value: "Two trees.", editedAt: 1 },
  ];
  await app.syncNow();
  expect([readStory(app), readStory(app, "林")]).toEqual([undefined, "Two trees."]);
  expect(getStories(app).listLiveEdits()).toEqual(account.editLogs.stories);
});

describe("an interrupted sync", () => {
  test("resumes its upload after a restart", async () => {
    const { app, device, account } = await createSignedInApp();
    getStories(app).setValues(createChanges(200));
    failAfterRequests(device, "/collections/stories", 2);
    await app.syncNow();
    await app.restart().syncNow();
    expect(account.editLogs.stories).toHaveLength(200);
  });

  test("resumes its download after a restart", async () => {
    const { app, device, account } = await createSignedInApp();
    account.editLogs.stories = createChanges(600).map(([key, value]) => ({
      key,
      value,
      editedAt: 1,
    }));
    failAfterRequests(device, "/collections/stories", 1);
    await app.syncNow();
    const restartedApp = app.restart();
    await restartedApp.syncNow();
    expect(getStories(restartedApp).store.getState().values.size).toBe(600);
  });
});

describe("a full collection", () => {
  async function fillCollection() {
    const setup = await createSignedInApp();
    getStories(setup.app).setValues(createChanges(COLLECTIONS.stories.maxCount));
    return setup;
  }

  test("refuses a new key, with a toast", async () => {
    const { app, device } = await fillCollection();
    expect(getStories(app).setValue("休", "One too many.")).toBe(false);
    expect(device.toasts).toEqual([COLLECTIONS.stories.limitMessage]);
  });

  test("accepts an edit to an existing key", async () => {
    const { app } = await fillCollection();
    expect(getStories(app).setValue("key-0", "Changed.")).toBe(true);
  });
});

test("a full device refuses an edit, with a toast", async () => {
  const { app, device } = await createSignedInApp();
  device.disk.setFreeSpace(0);
  expect(getStories(app).setValue("休", "Mine.")).toBe(false);
  expect(readStory(app)).toBeUndefined();
  expect(device.toasts).toEqual([STORAGE_FULL_MESSAGE]);
});
