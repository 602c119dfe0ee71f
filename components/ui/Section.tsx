import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { GAP, MIN_TOUCH_SIZE } from "@/constants/layout";

import { AppText } from "./AppText";
import { TextButton } from "./TextButton";

interface SectionProps extends PropsWithChildren {
  title: string;
  action?: { label: string; onPress: () => void };
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <View>
      <View style={styles.header}>
        <AppText variant="heading" role="heading" aria-level={2} style={styles.title}>
          {title}
        </AppText>
        {action && <TextButton label={action.label} onPress={action.onPress} />}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE, flexDirection: "row", alignItems: "center", gap: GAP },
  title: { flex: 1 },
  content: { gap: GAP },
});
