import { Path } from "react-native-svg";

import { UNFILLED } from "./sky-paths";

interface DotsProps {
  /** From `formatDotsPath`. */
  path: string;
  radius: number;
  color: string;
  opacity?: number;
}

export function Dots({ path, radius, color, opacity = 1 }: DotsProps) {
  return (
    <Path
      d={path}
      fill={UNFILLED}
      stroke={color}
      strokeOpacity={opacity}
      strokeWidth={2 * radius}
      strokeLinecap="round"
    />
  );
}
