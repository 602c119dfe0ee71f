import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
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

export function EmptyFieldCard({ icon, placeholder }: { icon: IconName; placeholder: string }) {
  return (
    <FieldCard icon={icon}>
      <AppText color="muted" maxFontSizeMultiplier={1.2} style={styles.placeholder}>
        {placeholder}
      </AppText>
    </FieldCard>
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
  placeholder: { flex: 1 },
});
