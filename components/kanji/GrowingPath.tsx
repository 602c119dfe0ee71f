import { useEffect, useEffectEvent } from "react";
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { AnimatedPath } from "./AnimatedPath";
import { STROKE_PROPS } from "./stroke-props";

export interface GrowingPathProps {
  path: string;
  color: string;
  length: number;
  durationMs: number;
  onFinish?: () => void;
}

/** Reveals `path` by sliding one long dash along it. */
export function GrowingPath({ path, color, length, durationMs, onFinish }: GrowingPathProps) {
  const dashOffset = useSharedValue(length);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.get() }));
  const handleFinish = useEffectEvent(() => onFinish?.());

  useEffect(() => {
    const notifyFinish = () => handleFinish();
    const timing = {
      duration: durationMs,
      easing: Easing.inOut(Easing.quad),
      // The motion is the information. Callers do not autoplay under reduced motion.
      reduceMotion: ReduceMotion.Never,
    };
    dashOffset.set(
      withTiming(0, timing, (isFinished) => {
        if (isFinished) scheduleOnRN(notifyFinish);
      }),
    );
    return () => cancelAnimation(dashOffset);
  }, [dashOffset, durationMs]);

  return (
    <AnimatedPath
      {...STROKE_PROPS}
      d={path}
      stroke={color}
      strokeDasharray={[length, 2 * length]}
      animatedProps={animatedProps}
    />
  );
}
