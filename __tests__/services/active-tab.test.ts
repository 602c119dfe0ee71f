import { afterEach, expect, test, vi } from "vitest";

import { createFakeDisk } from "./support/fake-disk";

afterEach(() => void vi.unstubAllGlobals());

/** Each tab loads its own instance of the module. It receives no events, as if it were frozen. */
async function openTab(disk, randomValue: number) {
  vi.resetModules();
  vi.stubGlobal("window", new EventTarget());
  const { restrictToActiveTab } = await import("@/services/platform/active-tab.web");
  const openStore = (id: string) => disk.openStore(id, () => true);
  const fetchSpy = vi.fn();
  const ports = restrictToActiveTab({
    openStore,
    secureStore: openStore("secure"),
    fetch: fetchSpy,
    random: () => randomValue,
    subscribeToForeground() {},
  });
  return { ...ports, fetchSpy, store: ports.openStore("user") };
}

async function openTwoTabs() {
  const disk = createFakeDisk();
  const older = await openTab(disk, 0.5);
  [older.store, older.secureStore].forEach((store) => store.set("key", "saved"));
  disk.setFreeSpace(0);
  return { disk, older, newer: await openTab(disk, 0.123456789) };
}

test("the newer tab can write, even after it started on a full storage", async () => {
  const { newer } = await openTwoTabs();
  newer.store.set("key", "newer");
  expect(newer.store.getString("key")).toBe("newer");
});

test("the older tab changes nothing in storage", async () => {
  const { disk, older } = await openTwoTabs();
  const entries = new Map(disk.entries);
  for (const store of [older.store, older.secureStore]) {
    store.remove("key");
    store.set("key", "stale");
  }
  older.store.clearAll();
  expect(disk.entries).toEqual(entries);
});

test("only the newer tab sends requests", async () => {
  const { older, newer } = await openTwoTabs();
  [older, newer].forEach((tab) => void tab.fetch("/reviews", {}));
  expect([older.fetchSpy.mock.calls.length, newer.fetchSpy.mock.calls.length]).toEqual([0, 1]);
});
