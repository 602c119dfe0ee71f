import { ActivityIndicator, StyleSheet } from "react-native";

import { BUTTON_HEIGHT, GAP } from "@/constants/layout";
import type { ColorName } from "@/constants/palette";
import { useTheme } from "@/hooks/useTheme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

const VARIANTS = {
  primary: { background: "button", foreground: "onButton" },
  secondary: { background: "card", foreground: "accent" },
  /** A secondary button inside a card. */
  tinted: { background: "fill", foreground: "accent" },
  /** A secondary button on the sky. */
  sky: { background: "skyControlSelected", foreground: "skyText" },
  plain: { background: "transparent", foreground: "accent" },
  danger: { background: "card", foreground: "danger" },
  destructive: { background: "dangerButton", foreground: "onButton" },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

interface ButtonProps extends Omit<TouchableProps, "children"> {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isLoading?: boolean;
}

export function Button({
  label,
  variant = "primary",
  icon,
  isLoading = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} aria-hidden />}
      {!isLoading && icon && <Icon name={icon} color={foreground} />}
      <AppText variant="bodyStrong" color={foreground} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    borderRadius: 26,
    paddingHorizontal: GAP,
    paddingVertical: 4,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
  },
  label: { flexShrink: 1 },
});
