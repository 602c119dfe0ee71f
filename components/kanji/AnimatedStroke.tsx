import { flattenPath, getPolylineLength } from "@sumizora/core";
import { useEffect, useEffectEvent, useMemo } from "react";
import Animated, {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { Path } from "react-native-svg";
import { scheduleOnRN } from "react-native-worklets";

import { STROKE_PROPS } from "./stroke-props";

export const AnimatedPath = Animated.createAnimatedComponent(Path);

const BASE_DURATION_MS = 90;
const DURATION_MS_PER_UNIT = 2.5;

interface AnimatedStrokeProps {
  path: string;
  color: string;
  /** 1 is brisk; 0.4 is slow enough to follow with a finger. */
  speed?: number;
  onFinish?: () => void;
}

/** Draws one stroke from start to end, inside an Svg. Change its key to play it again. */
export function AnimatedStroke({ path, color, speed = 1, onFinish }: AnimatedStrokeProps) {
  // The polyline is slightly shorter than the curve.
  const length = useMemo(() => getPolylineLength(flattenPath(path)) + 1, [path]);
  const dashOffset = useSharedValue(length);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.get() }));
  const handleFinish = useEffectEvent(() => onFinish?.());

  useEffect(() => {
    const notifyFinish = () => handleFinish();
    const timing = {
      duration: (BASE_DURATION_MS + length * DURATION_MS_PER_UNIT) / speed,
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
  }, [dashOffset, length, speed]);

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
