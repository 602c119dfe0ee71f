import { useIsFocused } from "expo-router";
import { useSyncExternalStore } from "react";
import type { StoreApi } from "zustand";

const skipSubscription = () => () => {};

/**
 * Like zustand's `useStore`, but a covered screen re-renders only when it is focused again.
 * Otherwise every answer in a session would also render each mounted tab.
 */
export function useFocusedStore<State, Value = State>(
  store: Pick<StoreApi<State>, "getState" | "subscribe">,
  selectValue: (state: State) => Value = (state) => state as unknown as Value,
): Value {
  const subscribe = useIsFocused() ? store.subscribe : skipSubscription;
  return useSyncExternalStore(subscribe, () => selectValue(store.getState()));
}
