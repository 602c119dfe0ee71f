import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { GUTTER } from "@/constants/layout";

import { SpeakButton } from "./SpeakButton";

export const ROW_LABEL_WIDTH = 44;

interface SpokenRowProps extends PropsWithChildren {
  label?: string;
  speechText: string;
}

/** A row of a ListCard, with a button that reads `speechText` aloud. */
export function SpokenRow({ label, speechText, children }: SpokenRowProps) {
  return (
    <View style={styles.row}>
      {label !== undefined && (
        <AppText variant="callout" color="muted" style={styles.label}>
          {label}
        </AppText>
      )}
      <View style={styles.content}>{children}</View>
      <SpeakButton text={speechText} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: GUTTER,
    paddingRight: 6,
  },
  label: { minWidth: ROW_LABEL_WIDTH, paddingRight: 8 },
  content: { flex: 1, paddingVertical: 10, gap: 2 },
});
