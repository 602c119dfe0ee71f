import { useNavigationState, useRoute } from "expo-router/react-navigation";

/** For a tab's layout. Unlike `useIsFocused`, this stays true below a sheet or a modal. */
export function useIsActiveTab(): boolean {
  const { key } = useRoute();
  return useNavigationState(({ routes, index }) => routes[index]?.key === key);
}
