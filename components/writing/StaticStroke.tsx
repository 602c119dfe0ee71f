import { Path } from "react-native-svg";

import { STROKE_PROPS } from "@/components/kanji/stroke-props";

interface StaticStrokeProps {
  path: string;
  color: string;
  testID?: string;
}

export function StaticStroke({ path, color, testID }: StaticStrokeProps) {
  return <Path {...STROKE_PROPS} d={path} stroke={color} testID={testID} />;
}
