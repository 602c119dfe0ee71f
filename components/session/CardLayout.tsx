import type { PropsWithChildren } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { COLUMN_STYLE, GAP } from "@/constants/layout";

import { type Action, ActionBar } from "./ActionBar";

/** Scrolling content above a fixed row of buttons. */
export function CardLayout({ actions, children }: PropsWithChildren<{ actions: Action[] }>) {
  return (
    <>
      <ScrollView tabIndex={0} contentContainerStyle={[styles.column, styles.content]}>
        {children}
      </ScrollView>
      <View style={[styles.column, styles.footer]}>
        <ActionBar actions={actions} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  column: { ...COLUMN_STYLE, gap: GAP },
  content: { flexGrow: 1 },
  footer: { paddingTop: GAP },
});
