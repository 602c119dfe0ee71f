import Ionicons from "@expo/vector-icons/Ionicons";
import { memo } from "react";

import type { ColorName } from "@/constants/palette";
import { useTheme } from "@/hooks/useTheme";

import { BaseText } from "./BaseText";
import { getColorStyle, memoizeStyle } from "./registered-styles";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the enclosing control carries the label. */
export const Icon = memo(function Icon({ name, size = 20, color = "text" }: IconProps) {
  const { colors } = useTheme();
  return (
    <BaseText
      aria-hidden
      allowFontScaling={false}
      style={[getFontStyle(size), getColorStyle(colors[color])]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </BaseText>
  );
});

const getFontStyle = memoizeStyle((fontSize: number) => ({
  fontFamily: Ionicons.getFontFamily(),
  fontSize,
  userSelect: "none",
}));
