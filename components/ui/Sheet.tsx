import { NavigationContext } from "expo-router/react-navigation";
import { use, useEffect, type PropsWithChildren } from "react";
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CARD_RADIUS, COLUMN_STYLE, GAP, GUTTER } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/** A panel over the current screen, open while it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = use(NavigationContext);
  // A browser's Back or Forward can change the screen below an open sheet.
  useEffect(() => navigation?.addListener("blur", onClose), [navigation, onClose]);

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
          <View style={styles.header}>
            <AppText variant="heading" role="heading" aria-level={2} style={styles.fill}>
              {title}
            </AppText>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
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
  header: { flexDirection: "row", alignItems: "center", gap: GAP, paddingVertical: GAP },
});
