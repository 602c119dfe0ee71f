import { useNavigation } from "expo-router";
import { StackActions } from "expo-router/react-navigation";

/** Pushes onto the current tab's stack. `router.push` would also render the root twice. */
export function useOpenKanjiPage(): (id: string) => void {
  const navigation = useNavigation();
  return (id) => navigation.dispatch(StackActions.push("kanji/[id]", { id }));
}
