import type { PropsWithChildren } from "react";
import { Platform, ScrollView, StyleSheet, View } from "react-native";

import { COLUMN_STYLE, GAP } from "@/constants/layout";
import { useScreenInsets } from "@/hooks/useScreenInsets";
import { navigateBack } from "@/services/navigation";

import { SheetHeader } from "./SheetHeader";

export interface SheetProps extends PropsWithChildren {
  title: string;
}

/** The content of a route in `(sheets)`. */
export function Sheet({ title, children }: SheetProps) {
  const { bottom } = useScreenInsets();
  return (
    // iOS resizes a form sheet's scroll view only if it is the root. Android needs nested scrolling
    // to tell a scroll from a drag of the sheet.
    <ScrollView
      nestedScrollEnabled
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <SheetHeader title={title} onClose={navigateBack} />
      <View style={{ gap: GAP, paddingBottom: bottom }}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Android passes a drag on to the sheet only while the content overflows.
  content: { ...COLUMN_STYLE, minHeight: Platform.OS === "android" ? "101%" : undefined },
});
