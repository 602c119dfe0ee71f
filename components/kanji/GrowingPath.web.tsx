import { useEffectEvent, useLayoutEffect, useRef } from "react";

import type { GrowingPathProps } from "./GrowingPath";
import { STROKE_PROPS } from "./stroke-props";

/** The browser runs this animation. Reanimated would run script, and so delay input, in each frame. */
export function GrowingPath({ path, color, length, durationMs, onFinish }: GrowingPathProps) {
  const pathRef = useRef<SVGPathElement>(null);
  const handleFinish = useEffectEvent(() => onFinish?.());

  useLayoutEffect(() => {
    const timing = { duration: durationMs, easing: "ease-in-out" };
    const animation = pathRef.current!.animate({ strokeDashoffset: [length, 0] }, timing);
    animation.onfinish = () => handleFinish();
    return () => animation.cancel();
  }, [durationMs, length]);

  return (
    <path
      {...STROKE_PROPS}
      ref={pathRef}
      d={path}
      stroke={color}
      strokeDasharray={`${length} ${2 * length}`}
    />
  );
}
