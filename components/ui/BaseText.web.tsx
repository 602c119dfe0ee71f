import { StyleSheet } from "react-native";
import { unstable_createElement as createElement } from "react-native-web";

import type { BaseTextProps } from "./BaseText";

/** A styled `<span>`. `Text` would add three providers and the hooks for presses and layout events. */
export function BaseText({
  style,
  numberOfLines,
  accessibilityLanguage,
  // A browser scales text by itself.
  allowFontScaling,
  maxFontSizeMultiplier,
  adjustsFontSizeToFit,
  ...props
}: BaseTextProps) {
  return createElement("span", {
    ...props,
    lang: accessibilityLanguage,
    style: [styles.text, numberOfLines === 1 && styles.singleLine, style],
  });
}

// Typed loosely, because React Native's types lack the CSS properties for wrapping.
const styles = StyleSheet.create({
  text: {
    position: "relative",
    margin: 0,
    fontWeight: "normal",
    whiteSpace: "pre-wrap",
    wordWrap: "break-word",
    boxSizing: "border-box",
  },
  singleLine: {
    maxWidth: "100%",
    overflow: "hidden",
    textOverflow: "ellipsis",
    whiteSpace: "nowrap",
  },
} as Record<"text" | "singleLine", object>);
