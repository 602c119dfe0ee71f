import { createSeededRandom } from "@sumizora/core";
import { createStore } from "zustand/vanilla";

import { createAuth } from "@/services/account/auth";
import type { Ports } from "@/services/ports";

import { createFakeClock } from "./fake-clock";
import { createFakeDisk } from "./fake-disk";
import { createFakeServer } from "./fake-server";
import { createIdSource } from "./reviews";

export const EMAIL = "learner@example.com";
/** Covers the undo window and the sync's debounce. */
export const SYNC_DELAY_MS = 6_000;

/** A phone or a browser profile: its disk, clock and network outlive the app's processes. */
export function createDevice(server, { seed = 1, timeZone = "UTC", entries = {} } = {}) {
  const device = {
    disk: createFakeDisk(entries),
    clock: createFakeClock(timeZone),
    network: createStore(() => ({ isOnline: true })),
    random: createSeededRandom(seed),
    createId: createIdSource(seed),
    isStorageAllowed: true,
    isInForeground: true,
    /** The real link. `network` is only what the platform reports. */
    isConnected: true,
    yieldToUi: async () => {},
    requests: [],
    toasts: [],
    reportedErrors: [],
    /** Tests replace this to inject latency and faults. */
    transport: async (request) => server.handleRequest(request),
    setOnline: (isOnline: boolean) => {
      device.isConnected = isOnline;
      device.network.setState({ isOnline });
    },
    launchApp: () => launchApp(device),
  };
  return device;
}

/** Runs the real services in one process. */
function launchApp(device) {
  const foregroundEvents = createStore(() => 0);
  let remainingWrites = Infinity;

  const isAlive = () => remainingWrites >= 0;
  const openStore = (id: string) => device.disk.openStore(id, () => --remainingWrites >= 0);

  async function fetch(path: string, { headers, body, signal }) {
    if (!isAlive() || !device.isConnected) throw new TypeError("Failed to fetch");
    const token = headers.Authorization?.replace("Bearer ", "");
    const request = { path, token, body: body && JSON.parse(body), time: device.clock.now() };
    device.requests.push(request);
    const abortPromise = new Promise((_, reject) => signal.addEventListener("abort", reject));
    const response = await Promise.race([device.transport(request), abortPromise]);
    const text = JSON.stringify(response.body) ?? "";
    return { ok: response.status < 300, status: response.status, text: async () => text };
  }

  const auth = createAuth({
    apiUrl: "",
    fetch,
    openStore,
    secureStore: openStore("sumizora.secure"),
    isStorageAllowed: () => device.isStorageAllowed,
    deleteSharedFile() {},
    isInForeground: () => device.isInForeground,
    subscribeToForeground: foregroundEvents.subscribe,
    network: device.network,
    clock: {
      ...device.clock,
      startTimer: (callback, delayMs) =>
        device.clock.startTimer(() => isAlive() && callback(), delayMs),
    },
    yieldToUi: () => device.yieldToUi(),
    createId: device.createId,
    random: device.random,
    showToast: ({ message }) => isAlive() && device.toasts.push(message),
    notifier: null,
    crashReporter: {
      setUserId() {},
      reportError: (error) => isAlive() && device.reportedErrors.push(error),
    },
  } as Ports);

  const app = {
    auth,
    get user() {
      return auth.store.getState().userServices;
    },
    isAlive,
    isSignedIn: () => auth.store.getState().account !== null,
    signIn: (email = EMAIL) => auth.signIn({ email, password: "correct horse" }),
    getProgress: () => app.user.reviewLog.store.getState().progress,
    getSyncStatus: () => app.user.sync.store.getState().status,
    recordReviews: (inputs, options?) => app.user.reviewLog.recordReviews(inputs, options),
    syncNow: () => app.user.sync.syncNow(),
    emitForeground: () => foregroundEvents.setState((count) => count + 1),
    /** The process completes `writeCount` more writes, and dies during the one after them. */
    killAfterWrites: (writeCount: number) => void (remainingWrites = writeCount),
    restart() {
      remainingWrites = -1;
      return launchApp(device);
    },
  };
  return app;
}

export async function createSignedInApp({ server = createFakeServer(), ...deviceOptions } = {}) {
  const device = createDevice(server, deviceOptions);
  const app = device.launchApp();
  await app.signIn();
  return { server, account: server.getAccount(EMAIL), device, app };
}

/** Returns two devices that are signed in to the same account. */
export async function createSignedInPair() {
  const first = await createSignedInApp();
  return [first, await createSignedInApp({ server: first.server, seed: 2 })];
}
