import type { PropsWithChildren } from "react";
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CARD_RADIUS, COLUMN_STYLE, GAP, GUTTER } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

import { SheetHeader } from "./SheetHeader";

interface DialogProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/** A panel over the current screen, open while it is mounted. */
export function Dialog({ title, onClose, children }: DialogProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={["portrait", "landscape"]}
      aria-label={title}
      onRequestClose={onClose}
    >
      <View
        onAccessibilityEscape={onClose}
        style={[styles.scrim, { backgroundColor: colors.scrim }]}
      >
        <View style={[styles.panel, { backgroundColor: colors.page, borderColor: colors.fill }]}>
          <SheetHeader title={title} onClose={onClose} />
          <ScrollView contentContainerStyle={{ gap: GAP, paddingBottom: insets.bottom + GUTTER }}>
            {children}
          </ScrollView>
        </View>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.fill} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Reversed so that the panel is at the bottom but first in focus order.
  scrim: { flex: 1, flexDirection: "column-reverse" },
  panel: {
    ...COLUMN_STYLE,
    maxHeight: "88%",
    borderTopLeftRadius: CARD_RADIUS,
    borderTopRightRadius: CARD_RADIUS,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
});
