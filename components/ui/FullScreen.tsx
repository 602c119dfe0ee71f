import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { useScreenInsets } from "@/hooks/useScreenInsets";
import { useTheme } from "@/hooks/useTheme";

/** A page without the stack's header, clear of every inset. */
export function FullScreen({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  const { top, bottom, left, right } = useScreenInsets();
  const padding = {
    paddingTop: top,
    paddingBottom: bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  return <View style={{ flex: 1, backgroundColor: colors.page, ...padding }}>{children}</View>;
}
