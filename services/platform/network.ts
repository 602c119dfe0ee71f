import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { createStore } from "zustand/vanilla";

import { subscribeToForeground } from "@/services/platform/foreground";
import type { Ports } from "@/services/ports";

/**
 * The state is only a hint. expo-network reports no connection for a transport that it does not
 * know, after a probe's timeout, and at times after the app was suspended.
 */
export function createNetworkStore(): Ports["network"] {
  const store = createStore(() => ({ isOnline: true }));

  // `isInternetReachable` is false on a network that reaches only a self-hosted server.
  function updateStore({ isConnected }: NetworkState) {
    store.setState({ isOnline: isConnected !== false });
  }

  function queryNetworkState() {
    getNetworkStateAsync().then(updateStore, () => updateStore({}));
  }

  addNetworkStateListener(updateStore);
  // A suspended app receives no network events.
  subscribeToForeground(queryNetworkState);
  queryNetworkState();
  return store;
}
