import { useNavigation } from "expo-router";
import { CommonActions } from "expo-router/react-navigation";

const FIRST_SCREEN_NAMES = {
  "(home)": "index",
  "(sky)": "constellation",
  "(search)": "search",
};

/** Pops a tab to its first screen. `router.navigate` would push a second one over an open page. */
export function useOpenTab() {
  const navigation = useNavigation();
  return (tabName: keyof typeof FIRST_SCREEN_NAMES, params?: object) => {
    const screen = FIRST_SCREEN_NAMES[tabName];
    navigation.dispatch(CommonActions.navigate(tabName, { screen, params, pop: true }));
  };
}
