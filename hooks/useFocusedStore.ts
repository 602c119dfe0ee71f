import { useNavigation } from "expo-router";
import { useCallback, useSyncExternalStore } from "react";
import type { StoreApi } from "zustand";

/**
 * Like zustand's `useStore`, but a covered screen re-renders only when it is focused again.
 * Otherwise every answer in a session would also render each mounted tab.
 */
export function useFocusedStore<State, Value>(
  store: Pick<StoreApi<State>, "getState" | "subscribe">,
  selectValue: (state: State) => Value,
): Value {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (checkForChange: () => void) => {
      const unsubscribeFromFocus = navigation.addListener("focus", checkForChange);
      const unsubscribeFromStore = store.subscribe(() => {
        if (navigation.isFocused()) checkForChange();
      });
      return () => {
        unsubscribeFromFocus();
        unsubscribeFromStore();
      };
    },
    [navigation, store],
  );
  return useSyncExternalStore(subscribe, () => selectValue(store.getState()));
}
