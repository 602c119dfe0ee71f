import { StyleSheet } from "react-native";

import { MIN_TOUCH_SIZE } from "@/constants/layout";
import type { ColorName } from "@/constants/palette";

import { AppText } from "./AppText";
import { Touchable, type TouchableProps } from "./Touchable";

interface TextButtonProps extends Omit<TouchableProps, "children"> {
  label: string;
  color?: ColorName;
}

/** A small action that looks like a link and still has a full touch target. */
export function TextButton({ label, color = "accent", style, ...touchableProps }: TextButtonProps) {
  return (
    <Touchable style={[styles.button, style]} {...touchableProps}>
      <AppText variant="callout" color={color} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: "center" },
});
