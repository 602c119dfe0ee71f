import type { PropsWithChildren } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { COLUMN_STYLE, GAP } from "@/constants/layout";

import { type Action, ActionBar } from "./ActionBar";

interface CardLayoutProps extends PropsWithChildren {
  actions: readonly Action[];
  /** One line of explanation, above the buttons. */
  note?: string;
}

/** A card's scrolling content above its fixed buttons. */
export function CardLayout({ actions, note, children }: CardLayoutProps) {
  return (
    <>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      <View style={styles.bar}>
        {note !== undefined && (
          <AppText variant="caption" color="muted" align="center" maxFontSizeMultiplier={1.5}>
            {note}
          </AppText>
        )}
        <ActionBar actions={actions} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { ...COLUMN_STYLE, flexGrow: 1, gap: GAP },
  bar: { ...COLUMN_STYLE, gap: GAP, paddingTop: GAP },
});
