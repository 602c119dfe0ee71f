import { expect } from "vitest";

import { REQUEST_TIMEOUT_MS } from "@/services/api/http-client";

import { createDevice, EMAIL, SYNC_DELAY_MS } from "./device";
import { createErrorResponse, createFakeServer } from "./fake-server";
import { createAnswer, createHistory } from "./reviews";

const MAX_LATENCY_MS = 500;

export const APP_COUNT = 3;

/** Delays both directions, and loses, duplicates or fails one request in five. */
function createFaultyTransport(server, { clock, random }) {
  const delayRandomly = () =>
    new Promise((resolve) => clock.startTimer(resolve, random() * MAX_LATENCY_MS));

  const faults = {
    loseRequest: () => Promise.reject(new TypeError("Request lost")),
    failRequest: () => createErrorResponse("internal_error"),
    loseResponse(request) {
      server.handleRequest(request);
      throw new TypeError("Response lost");
    },
    withholdResponse(request) {
      server.handleRequest(request);
      return new Promise(() => {});
    },
    duplicateRequest(request) {
      clock.startTimer(() => server.handleRequest(request), random() * 10_000);
      return server.handleRequest(request);
    },
  };
  const handlers = [...Object.values(faults), ...Array(20).fill(server.handleRequest)];

  return async (request) => {
    if (request.path === "/auth/signin") return server.handleRequest(request);
    await delayRandomly();
    const response = await handlers[Math.floor(random() * handlers.length)](request);
    await delayRandomly();
    return response;
  };
}

/** Runs the real services on three devices of one account. Requests stay in flight across steps. */
export async function createSimulation(seed: number) {
  const server = createFakeServer({ pageSize: 8 });
  const devices = Array.from({ length: APP_COUNT }, (_, index) =>
    createDevice(server, { seed: seed * 3 + index }),
  );
  const apps = devices.map((device) => device.launchApp());
  const savedReviews = new Map();
  const lastReviewIds = new Map();
  const unknownReviews = [];
  const latestEditTimes = new Map();
  let editCount = 0;

  async function advanceAllClocks(deltaMs: number) {
    await Promise.all(devices.map(({ clock }) => clock.advanceBy(deltaMs)));
  }

  const stepHandlers = {
    recordReview({ app, kanjiId, kind, result, undoable }) {
      const wordId = kind.startsWith("word") ? `${kanjiId}曜` : undefined;
      const answer = createAnswer(kanjiId, { kind, result, wordId });
      const [review] = app.recordReviews([answer], { undoable });
      if (app.isAlive()) savedReviews.set(review.id, review);
      lastReviewIds.set(app, review.id);
    },
    /** A device with a later release uploads it, and resends it in `settle`. */
    uploadUnknownReview({ device, kanjiId }) {
      const [base] = createHistory(1);
      const review = { ...base, id: device.createId(), kanjiId, kind: "listening", pitch: [0, 1] };
      unknownReviews.push(review);
      savedReviews.set(review.id, review);
      server.getAccount(EMAIL).reviews.push(review);
    },
    undoReview({ app }) {
      const id = lastReviewIds.get(app);
      if (app.user.reviewLog.undoReview(id) && app.isAlive()) savedReviews.delete(id);
    },
    restoreServer({ lostRowCount }) {
      server.getAccount(EMAIL).reviews.splice(-lostRowCount);
      server.getAccount(EMAIL).editLogs.stories.splice(-lostRowCount);
    },
    signOutAndIn({ app }) {
      app.auth.signOut();
      app.signIn().catch(() => {});
    },
    restartApp({ app, appIndex }) {
      apps[appIndex] = app.restart();
    },
    enterForeground: ({ app }) => app.emitForeground(),
    setOnline: ({ device, isOnline }) => device.setOnline(isOnline),
    killDuringWrite: ({ app, writeCount }) => app.killAfterWrites(writeCount),
    shiftClock: ({ device, deltaMs }) => device.clock.shiftWallTime(deltaMs),
    corruptValue: ({ device, store }) => device.disk.corruptValue(store),
    updateSettings: ({ app, dailySize }) => app.user.settings.updateSettings({ dailySize }),
    saveStory({ app, device, kanjiId, text }) {
      // Digests cannot tell apart two edits of one key in the same millisecond.
      device.clock.shiftWallTime(++editCount * 7);
      const { stories } = app.user.collections;
      stories.setValue(kanjiId, text);
      const edit = stories.listLiveEdits().find(({ key }) => key === kanjiId);
      if (!edit || !app.isAlive()) return;
      latestEditTimes.set(kanjiId, Math.max(edit.editedAt, latestEditTimes.get(kanjiId) ?? 0));
    },
  };

  function resumeApp(appIndex: number) {
    if (!apps[appIndex].isAlive()) apps[appIndex] = apps[appIndex].restart();
    return apps[appIndex];
  }

  async function runStep(step) {
    if (step.type === "advanceTime") return advanceAllClocks(step.deltaMs);
    const app = resumeApp(step.appIndex);
    const device = devices[step.appIndex];
    if (app.isAlive() && app.isSignedIn()) stepHandlers[step.type]({ ...step, app, device });
  }

  async function signInAllApps() {
    for (const appIndex of apps.keys()) {
      const app = resumeApp(appIndex);
      if (!app.isSignedIn()) await app.signIn();
    }
  }

  /** Removes the faults, and lets every app sync until all have seen each other's uploads. */
  async function settle() {
    apps.filter((app) => app.isAlive()).forEach((app) => app.killAfterWrites(Infinity));
    for (const device of devices) {
      device.transport = async (request) => server.handleRequest(request);
      device.yieldToUi = async () => {};
      device.setOnline(true);
    }
    server.insertReviews(server.getAccount(EMAIL), unknownReviews);
    await advanceAllClocks(REQUEST_TIMEOUT_MS);
    // A kill during sign-out leaves a revoked token, which this sync discovers.
    for (const appIndex of apps.keys()) resumeApp(appIndex).emitForeground();
    await advanceAllClocks(0);
    await signInAllApps();
    await advanceAllClocks(SYNC_DELAY_MS);
    for (const app of [...apps, ...apps]) await app.syncNow();
    expect(apps.map((app) => app.getSyncStatus())).toEqual(apps.map(() => "synced"));
    return apps;
  }

  await signInAllApps();
  for (const device of devices) {
    device.transport = createFaultyTransport(server, device);
    // Lets steps run in the middle of a replay.
    device.yieldToUi = () => new Promise((resolve) => device.clock.startTimer(resolve, 200));
  }
  return {
    server,
    runStep,
    settle,
    latestEditTimes,
    listSavedReviews: () => [...savedReviews.values()],
  };
}
