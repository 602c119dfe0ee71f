import { memo } from "react";
import { Path } from "react-native-svg";

import { STROKE_PROPS } from "@/components/kanji/stroke-props";

interface StaticStrokeProps {
  path: string;
  color: string;
  testID?: string;
}

export const StaticStroke = memo(function StaticStroke({ path, color, testID }: StaticStrokeProps) {
  return <Path {...STROKE_PROPS} d={path} stroke={color} testID={testID} />;
});
