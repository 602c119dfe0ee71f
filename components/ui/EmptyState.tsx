import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { GAP, GUTTER } from "@/constants/layout";
import type { ColorName } from "@/constants/palette";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  /** Says what to do next. */
  message: string;
}

/** An empty, locked or failed state. Children are its buttons. */
export function EmptyState({
  icon,
  iconColor = "muted",
  title,
  message,
  children,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <Icon name={icon} size={40} color={iconColor} />
      <AppText variant="heading" align="center" role="heading" aria-level={2}>
        {title}
      </AppText>
      <AppText variant="callout" color="muted" align="center">
        {message}
      </AppText>
      {Boolean(children) && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", gap: 8, paddingHorizontal: GUTTER, paddingVertical: 32 },
  actions: { alignSelf: "stretch", gap: GAP, marginTop: 8 },
});
