import { describe, expect, test } from "vitest";

import { createSignedInApp, EMAIL, SYNC_DELAY_MS } from "./support/device";
import { createFakeServer } from "./support/fake-server";
import { createAnswers, createHistory } from "./support/reviews";

const OTHER_EMAIL = "other@example.com";
const SUMMARY = { reviewCount: 5, storyCount: 1, lastStudyDate: "2026-03-10" };

const getEarlierCopy = (app) => app.auth.store.getState().earlierCopy;

/** Replaces the server with one on which EMAIL has a new, empty account. */
async function restoreOlderBackup({ app, device }) {
  const server = createFakeServer();
  const account = server.getAccount(EMAIL);
  account.user.id = "99999999-0000-4000-8000-000000000000";
  device.transport = async (request) => server.handleRequest(request);
  await app.syncNow();
  return account;
}

/** Returns a signed-out device with three synced and two unsent reviews of a lost account. */
async function loseAccount() {
  const { app, device, account: lostAccount } = await createSignedInApp();
  const reviews = app.recordReviews(createAnswers(3));
  app.user.collections.stories.setValue("木", "My own tree.");
  app.user.settings.updateSettings({ dailySize: 30 });
  await app.syncNow();
  reviews.push(...app.recordReviews(createAnswers(2)));
  const account = await restoreOlderBackup({ app, device });
  return { app, device, account, reviews, lostUserId: lostAccount.user.id };
}

describe("a sign-in to a new account with the same address", () => {
  test("offers the device's copy, with its size and date", async () => {
    const { app } = await loseAccount();
    await app.signIn();
    expect(getEarlierCopy(app)).toMatchObject(SUMMARY);
  });

  test("sends nothing until the learner has answered", async () => {
    const { app, device } = await loseAccount();
    device.requests.length = 0;
    await app.signIn();
    app.restart().emitForeground();
    await device.clock.advanceBy(SYNC_DELAY_MS);
    expect(device.requests.map(({ path }) => path)).toEqual(["/auth/signin"]);
  });

  test("offers it again after a restart", async () => {
    const { app } = await loseAccount();
    await app.signIn();
    expect(getEarlierCopy(app.restart())).toMatchObject(SUMMARY);
  });

  test("offers it again after a sign-out", async () => {
    const { app } = await loseAccount();
    await app.signIn();
    app.auth.signOut();
    expect(getEarlierCopy(app)).toBeNull();
    await app.signIn();
    expect(getEarlierCopy(app)).toMatchObject(SUMMARY);
  });

  test("offers all of it after another address has used the device", async () => {
    const { app } = await loseAccount();
    await app.signIn(OTHER_EMAIL);
    await app.auth.deleteAccount({ confirmation: "DELETE" });
    await app.signIn();
    expect(getEarlierCopy(app)).toMatchObject(SUMMARY);
  });

  test("keeps a postponed copy, though no token was refused, while another address signs in", async () => {
    const setup = await createSignedInApp();
    const { app } = setup;
    app.recordReviews(createAnswers(3));
    await app.syncNow();
    app.auth.signOut();
    await restoreOlderBackup(setup);
    for (const email of [EMAIL, OTHER_EMAIL]) {
      await app.signIn(email);
      app.auth.signOut();
    }
    await app.signIn();
    expect(getEarlierCopy(app)).toMatchObject({ reviewCount: 3 });
  });

  test("offers all of it after another address has filled the device", async () => {
    const { app, device } = await loseAccount();
    await app.signIn(OTHER_EMAIL);
    device.disk.setFreeSpace(0);
    app.recordReviews(createAnswers(1));
    device.disk.setFreeSpace(Infinity);
    app.auth.signOut();
    await app.signIn();
    expect(getEarlierCopy(app)).toMatchObject(SUMMARY);
  });

  test("does not offer an empty copy", async () => {
    const setup = await createSignedInApp();
    await restoreOlderBackup(setup);
    await setup.app.signIn();
    expect(setup.app.isSignedIn()).toBe(true);
  });
});

test("a sign-in with another address is offered nothing", async () => {
  const { app } = await loseAccount();
  await app.signIn(OTHER_EMAIL);
  expect(getEarlierCopy(app)).toBeNull();
});

describe("an adopted copy", () => {
  async function adoptCopy(serverReviews = []) {
    const setup = await loseAccount();
    setup.account.reviews = [...serverReviews];
    await setup.app.signIn();
    await setup.app.auth.resolveEarlierCopy("adopt");
    await setup.device.clock.advanceBy(SYNC_DELAY_MS);
    return setup;
  }

  test.each([0, 3, 20])("is merged with the account's %i reviews", async (count) => {
    const history = createHistory(count);
    const { app, account, reviews } = await adoptCopy(history);
    expect(new Set(account.reviews)).toEqual(new Set([...history, ...reviews]));
    expect(app.getProgress().totals.reviews).toBe(count + 5);
  });

  test("brings its stories and settings to another device", async () => {
    const { device, account } = await adoptCopy();
    const server = { handleRequest: device.transport, getAccount: () => account };
    const { user } = (await createSignedInApp({ server, seed: 2 })).app;
    expect(user.collections.stories.store.getState().values.get("木")).toBe("My own tree.");
    expect(user.settings.store.getState().dailySize).toBe(30);
  });

  test("does not count as synced with the new account", async () => {
    const { app, device } = await loseAccount();
    await app.signIn();
    device.setOnline(false);
    await app.auth.resolveEarlierCopy("adopt");
    expect(app.user.sync.store.getState().lastSyncedAt).toBeNull();
  });

  test("opens after a restart", async () => {
    const { app } = await adoptCopy();
    expect(app.restart().getProgress().totals.reviews).toBe(5);
  });

  test("survives another address's sign-in until it is uploaded", async () => {
    const { app, device, account, reviews } = await loseAccount();
    await app.signIn();
    device.setOnline(false);
    await app.auth.resolveEarlierCopy("adopt");
    app.auth.signOut();
    device.setOnline(true);
    await app.signIn(OTHER_EMAIL);
    app.auth.signOut();
    await app.signIn();
    expect(new Set(account.reviews)).toEqual(new Set(reviews));
  });

  test("is evicted by another address's sign-in once it is uploaded", async () => {
    const { app, device } = await adoptCopy();
    app.auth.signOut();
    await app.signIn(OTHER_EMAIL);
    expect(device.disk.findKeys("chunks")).toEqual([]);
  });

  test("is erased with the new account", async () => {
    const { app, device } = await adoptCopy();
    await app.auth.deleteAccount({ confirmation: "DELETE" });
    expect(device.disk.entries).toEqual(new Map());
  });
});

test("a declined copy is erased, and never uploaded", async () => {
  const { app, device, account, lostUserId } = await loseAccount();
  await app.signIn();
  await app.auth.resolveEarlierCopy("erase");
  expect(app.isSignedIn()).toBe(true);
  expect(account.reviews).toEqual([]);
  expect(device.disk.findKeys(lostUserId)).toEqual([]);
});
