import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { COLUMN_STYLE, GAP, GUTTER } from "@/constants/layout";
import { SKY_COLORS } from "@/constants/palette";
import { useScreenInsets } from "@/hooks/useScreenInsets";
import { dismissToast, toastStore } from "@/services/toast";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

/** Shows the current toast at the top, where it covers no answer button. */
export function ToastHost() {
  const toast = useStore(toastStore, (state) => state.toast);
  const { top } = useScreenInsets();

  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  if (!toast) return null;
  return (
    <View style={[styles.column, { top }]}>
      <View style={styles.toast}>
        <AppText role="alert" variant="callout" color="skyText" style={styles.message}>
          {toast.message}
        </AppText>
        <IconButton
          icon="close"
          label="Dismiss"
          color="skyMuted"
          background="transparent"
          onPress={dismissToast}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { ...COLUMN_STYLE, position: "absolute", pointerEvents: "box-none" },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    borderRadius: 20,
    paddingLeft: GUTTER,
    paddingRight: 4,
    backgroundColor: SKY_COLORS.skyControl,
    boxShadow: "0 6px 20px #00000040",
  },
  message: { flex: 1, paddingVertical: GAP + 2 },
});
