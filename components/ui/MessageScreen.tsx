import type { PropsWithChildren } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { COLUMN_STYLE, GAP } from "@/constants/layout";

import { FullScreen } from "./FullScreen";

/** Centres a message and its buttons. It needs no header and no navigator. */
export function MessageScreen({ children }: PropsWithChildren) {
  return (
    <FullScreen>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  content: { ...COLUMN_STYLE, flexGrow: 1, justifyContent: "center", gap: GAP },
});
