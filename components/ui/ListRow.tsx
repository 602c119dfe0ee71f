import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CARD_RADIUS, GAP, GUTTER } from "@/constants/layout";
import type { ColorName } from "@/constants/palette";
import { useIsLargeText } from "@/hooks/useIsLargeText";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface ListRowProps {
  label: ReactNode;
  /** The grey second line. */
  detail?: ReactNode;
  /** Grey text at the right. */
  value?: string;
  icon?: IconName;
  iconColor?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A text button at the right. Like `value`, it moves below the label in large text. */
  action?: ReactNode;
  /** "accent" and "danger" mark an action, which has no chevron. */
  color?: "text" | "accent" | "danger";
  onPress?: () => void;
  "aria-label"?: string;
}

export function ListRow({
  label,
  detail,
  value,
  icon,
  iconColor = "accent",
  leading,
  trailing,
  action,
  color = "text",
  onPress,
  "aria-label": ariaLabel,
}: ListRowProps) {
  const isStacked = useIsLargeText();
  const valueText = value !== undefined && (
    <AppText variant="callout" color="muted" style={!isStacked && styles.value}>
      {value}
    </AppText>
  );
  const content = (
    <>
      {icon ? <Icon name={icon} size={22} color={iconColor} /> : leading}
      <View style={styles.text}>
        <AppText color={color}>{label}</AppText>
        {Boolean(detail) && (
          <AppText variant="caption" color="muted">
            {detail}
          </AppText>
        )}
        {isStacked && valueText}
        {isStacked && action && <View style={styles.stackedAction}>{action}</View>}
      </View>
      {!isStacked && valueText}
      {!isStacked && action}
      {trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable aria-label={ariaLabel} onPress={() => onPress()} style={styles.row}>
      {content}
      {color === "text" && <Icon name="chevron-forward" size={16} color="muted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    // Shapes the keyboard focus ring.
    borderRadius: CARD_RADIUS,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
    flexDirection: "row",
    alignItems: "center",
    gap: GAP,
  },
  text: { flex: 1 },
  stackedAction: { alignItems: "flex-start" },
  value: { maxWidth: "50%", textAlign: "right" },
});
