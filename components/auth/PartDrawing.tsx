import Svg, { Path } from "react-native-svg";

import { AnimatedStroke } from "@/components/kanji/AnimatedStroke";
import { STROKE_PROPS, STROKE_VIEW_BOX } from "@/components/kanji/stroke-props";

const STROKE_SPEED = 0.8;

interface PartDrawingProps {
  strokes: readonly string[];
  color: string;
  size: number;
  /** The stroke that is drawing itself. Those after it are hidden, and all are if it is negative. */
  activeIndex?: number;
  onStrokeFinish?: () => void;
}

/** Strokes in one colour, which does not follow the theme. */
export function PartDrawing(props: PartDrawingProps) {
  const { strokes, color, size, activeIndex = Infinity, onStrokeFinish } = props;
  const drawnPath = strokes.filter((_, index) => index < activeIndex).join("");
  const activePath = strokes[activeIndex];
  return (
    <Svg width={size} height={size} viewBox={STROKE_VIEW_BOX}>
      {drawnPath !== "" && <Path {...STROKE_PROPS} d={drawnPath} stroke={color} />}
      {activePath !== undefined && (
        <AnimatedStroke
          key={activeIndex}
          path={activePath}
          color={color}
          speed={STROKE_SPEED}
          onFinish={onStrokeFinish}
        />
      )}
    </Svg>
  );
}
