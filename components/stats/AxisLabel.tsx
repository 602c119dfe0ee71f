import { Text, type TextProps } from "react-native-svg";

import { FONT_FAMILIES } from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";

export function AxisLabel(textProps: TextProps) {
  const { colors } = useTheme();
  return (
    <Text fill={colors.muted} fontFamily={FONT_FAMILIES.regular} fontSize={11} {...textProps} />
  );
}
