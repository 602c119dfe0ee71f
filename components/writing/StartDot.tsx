import { getPathStart } from "@sumizora/core";
import { Circle } from "react-native-svg";

import { useTheme } from "@/hooks/useTheme";

/** Marks where the stroke `path` starts. */
export function StartDot({ path }: { path: string }) {
  const { colors } = useTheme();
  const start = getPathStart(path);
  return (
    <Circle
      cx={start.x}
      cy={start.y}
      r={3.7}
      fill={colors.accent}
      stroke={colors.card}
      strokeWidth={1}
      testID="start-dot"
    />
  );
}
