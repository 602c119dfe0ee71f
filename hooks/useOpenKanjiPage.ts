import { useNavigation, type NativeStackNavigationProp } from "expo-router";

type TabStackNavigation = NativeStackNavigationProp<{ "kanji/[id]": { id: string } }>;

/** Pushes onto the current tab's stack. `router.push` would also render the root twice. */
export function useOpenKanjiPage(): (id: string) => void {
  const navigation = useNavigation<TabStackNavigation>();
  return (id) => navigation.push("kanji/[id]", { id });
}
