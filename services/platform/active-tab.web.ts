import { createStore } from "zustand/vanilla";

import type { EnumerableStore, KeyValueStore, Ports } from "@/services/ports";

// Tabs share one local storage, and the services assume that they are its only writer. Each tab
// stores its own id as it starts, and checks that id before every write and request. Unlike a
// lock, this needs no cooperation from the previous tab, which may be frozen.

const STORE_ID = "sumizora.tabs";
const ACTIVE_TAB_KEY = "active-id";

/** A tab that has become inactive stays so, because its memory is stale. It must reload. */
export const activeTabStore = createStore(() => ({ isActive: true }));

/** Makes this tab the active one. The returned ports stop working when a newer tab starts. */
export function restrictToActiveTab(ports: Ports): Ports {
  const tabStore = ports.openStore(STORE_ID);
  // The length is fixed, so a takeover fits in a full storage. `createId` would need HTTPS.
  const tabId = ports.random().toFixed(16);

  function checkIsActive(): boolean {
    const activeId = tabStore.getString(ACTIVE_TAB_KEY) ?? tabId;
    if (activeId !== tabId) activeTabStore.setState({ isActive: false });
    return activeTabStore.getState().isActive;
  }

  function restrictStore(store: KeyValueStore): KeyValueStore {
    return {
      getString: (key) => store.getString(key),
      set: (key, value) => checkIsActive() && store.set(key, value),
      remove: (key) => checkIsActive() && store.remove(key),
    };
  }

  function openStore(storeId: string): EnumerableStore {
    const store = ports.openStore(storeId);
    return {
      ...restrictStore(store),
      getAllKeys: () => store.getAllKeys(),
      clearAll: () => checkIsActive() && store.clearAll(),
    };
  }

  try {
    tabStore.set(ACTIVE_TAB_KEY, tabId);
  } catch (error) {
    // Only the first id ever stored can fail to fit. The app must still open, to free some space.
    ports.crashReporter.reportError(error);
  }
  window.addEventListener("storage", checkIsActive);
  // A frozen tab receives no storage events.
  ports.subscribeToForeground(checkIsActive);

  return {
    ...ports,
    openStore,
    secureStore: restrictStore(ports.secureStore),
    // A request that never settles stops the sync without a failure to report.
    fetch: (url, init) => (checkIsActive() ? ports.fetch(url, init) : new Promise(() => {})),
  };
}
