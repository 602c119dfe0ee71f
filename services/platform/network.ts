import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { createStore } from "zustand/vanilla";

import { subscribeToForeground } from "@/services/platform/foreground";
import type { Ports } from "@/services/ports";

export function createNetworkStore(): Ports["network"] {
  const store = createStore(() => ({ isOnline: true }));

  // `isInternetReachable` is false on a network that reaches only a self-hosted server.
  function updateStore({ isConnected }: NetworkState) {
    store.setState({ isOnline: isConnected !== false });
  }

  function queryNetworkState() {
    void getNetworkStateAsync().then(updateStore);
  }

  addNetworkStateListener(updateStore);
  // A suspended app receives no network events.
  subscribeToForeground(queryNetworkState);
  queryNetworkState();
  return store;
}
