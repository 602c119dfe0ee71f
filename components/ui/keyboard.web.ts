import type { PropsWithChildren } from "react";

// A browser scrolls the focused field into view itself.
export { ScrollView as KeyboardAwareScrollView } from "react-native";

export function KeyboardProvider({ children }: PropsWithChildren) {
  return children;
}
