import { StyleSheet, View } from "react-native";

import { GAP } from "@/constants/layout";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

export function SheetHeader({ title, onClose }: { title: string; onClose: () => void }) {
  return (
    <View style={styles.header}>
      <AppText variant="heading" role="heading" aria-level={2} style={styles.title}>
        {title}
      </AppText>
      <IconButton icon="close" label="Close" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: GAP, paddingVertical: GAP },
  title: { flex: 1 },
});
