import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { Icon, type IconName } from "@/components/ui/Icon";

/** Takes the text field's place, at its size, in the modes that have no typed query. */
export function FieldCard({ icon, children }: PropsWithChildren<{ icon: IconName }>) {
  return (
    <Card style={styles.card}>
      <Icon name={icon} color="muted" />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 52,
    paddingVertical: 0,
    paddingRight: 4,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
  },
});
