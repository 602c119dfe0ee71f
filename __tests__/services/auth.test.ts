import { foldReviews } from "@sumizora/core";
import { describe, expect, test } from "vitest";

import {
  createDevice,
  createSignedInApp,
  createSignedInPair,
  EMAIL,
  SYNC_DELAY_MS,
} from "./support/device";
import { createFakeServer } from "./support/fake-server";
import { createAnswer, createAnswers, createHistory } from "./support/reviews";

const OTHER_EMAIL = "other@example.com";
const CONFIRMATION = { confirmation: "DELETE" };

test("a restart is signed in synchronously, offline", async () => {
  const { app, device } = await createSignedInApp();
  device.setOnline(false);
  expect(app.restart().isSignedIn()).toBe(true);
});

test("sign-in completes when the first sync hangs", async () => {
  const server = createFakeServer();
  const device = createDevice(server);
  device.transport = async (request) =>
    request.token ? new Promise(() => {}) : server.handleRequest(request);
  const app = device.launchApp();
  await Promise.all([app.signIn(), device.clock.advanceBy(4_000)]);
  expect(app.isSignedIn()).toBe(true);
});

test("an account whose progress was evicted counts as never synced", async () => {
  const { app, device, server } = await createSignedInApp();
  await app.signIn(OTHER_EMAIL);
  device.transport = async (request) =>
    request.token ? new Promise(() => {}) : server.handleRequest(request);
  await Promise.all([app.signIn(), device.clock.advanceBy(4_000)]);
  expect(app.user.sync.store.getState().hasSynced).toBe(false);
});

test("a device that blocks storage does not use up a mailed code", async () => {
  const device = createDevice(createFakeServer());
  device.isStorageAllowed = false;
  const request = { email: EMAIL, code: "123456", password: "correct horse" };
  await expect(device.launchApp().auth.confirmCode(request)).rejects.toThrow("blocks");
  expect(device.requests).toEqual([]);
});

test("sign-out revokes the token", async () => {
  const { app, device, server } = await createSignedInApp();
  app.auth.signOut();
  await device.clock.advanceBy(0);
  expect(server.accountsByToken.size).toBe(0);
});

describe.each([
  ["a sign-out", ({ app }) => app.auth.signOut()],
  ["a 401", ({ server }) => server.accountsByToken.clear()],
])("after %s", (_, endLogin) => {
  async function endLoginWithUnsentData() {
    const setup = await createSignedInApp();
    const reviews = setup.app.recordReviews(createAnswers(3));
    setup.app.user.collections.stories.setValue("木", "My own tree.");
    endLogin(setup);
    await setup.device.clock.advanceBy(SYNC_DELAY_MS);
    return { ...setup, reviews };
  }

  test("a restart is signed out", async () => {
    const { app } = await endLoginWithUnsentData();
    expect(app.restart().isSignedIn()).toBe(false);
  });

  test("the same user's next sign-in uploads the unsent reviews", async () => {
    const { app, account, reviews } = await endLoginWithUnsentData();
    await app.signIn(OTHER_EMAIL);
    app.auth.signOut();
    expect(account.reviews).toEqual([]);
    await app.signIn();
    expect(new Set(account.reviews)).toEqual(new Set(reviews));
  });

  test("another account neither sees nor uploads the unsent data", async () => {
    const { app, server } = await endLoginWithUnsentData();
    await app.signIn(OTHER_EMAIL);
    expect(app.getProgress()).toEqual(foldReviews([]));
    expect(app.user.collections.stories.listLiveEdits()).toEqual([]);
    expect(server.getAccount(OTHER_EMAIL)).toMatchObject({
      reviews: [],
      editLogs: { stories: [] },
    });
  });
});

describe("account deletion", () => {
  test("erases the device and signs out", async () => {
    const { app, device } = await createSignedInApp();
    app.recordReviews(createAnswers(3));
    await app.syncNow();
    app.recordReviews([createAnswer()], { undoable: true });
    await app.auth.deleteAccount(CONFIRMATION);

    expect(app.isSignedIn()).toBe(false);
    expect(device.disk.entries).toEqual(new Map());
  });

  test("is not undone by a sync in flight or by a screen's late write", async () => {
    const { app, device, account } = await createSignedInApp();
    account.reviews = createHistory(2_000);
    await Promise.all([app.syncNow(), app.auth.deleteAccount(CONFIRMATION)]);
    app.user.storage.write("session", { cardIndex: 3 });
    await device.clock.advanceBy(120_000);
    expect(device.disk.entries).toEqual(new Map());
  });

  test("erases another device at its next sync", async () => {
    const [first, second] = await createSignedInPair();
    second.app.recordReviews([createAnswer()]);
    await first.app.auth.deleteAccount(CONFIRMATION);
    await second.app.syncNow();

    expect(second.device.disk.entries).toEqual(new Map());
    expect(second.device.toasts).toEqual(["Your account has been deleted."]);
  });

  test("erases nothing while offline", async () => {
    const { app, device } = await createSignedInApp();
    const reviews = app.recordReviews([createAnswer()]);
    device.setOnline(false);
    await expect(app.auth.deleteAccount(CONFIRMATION)).rejects.toThrow("network error");
    expect(app.restart().getProgress()).toEqual(foldReviews(reviews));
  });

  test("succeeds when it is repeated after a lost response", async () => {
    const { app, device, account } = await createSignedInApp();
    account.isDeleted = true;
    await app.auth.deleteAccount(CONFIRMATION);
    expect(device.disk.entries).toEqual(new Map());
  });
});
