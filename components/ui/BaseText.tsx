import type { AccessibilityProps, TextProps } from "react-native";

export { Text as BaseText } from "react-native";

type ScalingProps = Pick<
  TextProps,
  "allowFontScaling" | "maxFontSizeMultiplier" | "adjustsFontSizeToFit"
>;

/** The props that the web version also supports. */
export interface BaseTextProps
  extends AccessibilityProps, ScalingProps, Pick<TextProps, "children" | "style"> {
  numberOfLines?: 1;
}
