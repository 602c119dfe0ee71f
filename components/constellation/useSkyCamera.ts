import { getBounds, fitCamera, type Camera, type Point, type ViewSize } from "@sumizora/core";
import {
  cancelAnimation,
  clamp,
  useSharedValue,
  withDecay,
  withTiming,
} from "react-native-reanimated";

const MAX_SCALE = 3.5;
/** Relative to the scale at which the whole sky just fits. */
const MIN_SCALE_RATIO = 0.6;
const MOVE_TIMING = { duration: 450 };
/** In screen points per second. A slower release would glide too little to be seen. */
const MIN_GLIDE_SPEED = 60;

export type SkyCamera = ReturnType<typeof useSkyCamera>;

/** A camera that moves on the UI thread, and always has some of `limitPoints`' bounding box in view. */
export function useSkyCamera(initialCamera: Camera, limitPoints: readonly Point[], size: ViewSize) {
  const x = useSharedValue(initialCamera.x);
  const y = useSharedValue(initialCamera.y);
  const scale = useSharedValue(initialCamera.scale);
  const glidingAxisCount = useSharedValue(0);

  const { center, width, height } = getBounds(limitPoints);
  const minScale = MIN_SCALE_RATIO * fitCamera(limitPoints, size).scale;

  const getCamera = (): Camera => {
    "worklet";
    return { x: x.get(), y: y.get(), scale: scale.get() };
  };

  const clampScale = (value: number) => {
    "worklet";
    return clamp(value, minScale, MAX_SCALE);
  };

  const getLimits = (): Record<"x" | "y", [number, number]> => {
    "worklet";
    // The margin lets the lowest star rise above the footer.
    const reachY = height / 2 + size.height / 4 / scale.get();
    return {
      x: [center.x - width / 2, center.x + width / 2],
      y: [center.y - reachY, center.y + reachY],
    };
  };

  /** Distances are in screen points. */
  const panBy = (deltaX: number, deltaY: number) => {
    "worklet";
    const limits = getLimits();
    x.set(clamp(x.get() - deltaX / scale.get(), limits.x[0], limits.x[1]));
    y.set(clamp(y.get() - deltaY / scale.get(), limits.y[0], limits.y[1]));
  };

  /** Keeps the sky under the screen point `focal` in place. */
  const zoomAbout = (focal: Point, factor: number) => {
    "worklet";
    const nextScale = clampScale(scale.get() * factor);
    const shift = 1 - nextScale / scale.get();
    scale.set(nextScale);
    panBy((focal.x - size.width / 2) * shift, (focal.y - size.height / 2) * shift);
  };

  const handleAxisStop = () => {
    "worklet";
    glidingAxisCount.set(glidingAxisCount.get() - 1);
  };

  /** Velocities are in screen points per second. */
  const startMomentum = (velocityX: number, velocityY: number) => {
    "worklet";
    if (Math.hypot(velocityX, velocityY) < MIN_GLIDE_SPEED) return;
    const limits = getLimits();
    const decay = { deceleration: 0.996, velocityFactor: 1 / scale.get() };
    glidingAxisCount.set(glidingAxisCount.get() + 2);
    x.set(withDecay({ ...decay, velocity: -velocityX, clamp: limits.x }, handleAxisStop));
    y.set(withDecay({ ...decay, velocity: -velocityY, clamp: limits.y }, handleAxisStop));
  };

  /** Returns whether the sky was gliding. */
  const stopMomentum = () => {
    "worklet";
    if (glidingAxisCount.get() === 0) return false;
    cancelAnimation(x);
    cancelAnimation(y);
    return true;
  };

  const animateTo = (target: Camera) => {
    x.set(withTiming(target.x, MOVE_TIMING));
    y.set(withTiming(target.y, MOVE_TIMING));
    scale.set(withTiming(target.scale, MOVE_TIMING));
  };

  return {
    x,
    y,
    scale,
    getCamera,
    clampScale,
    panBy,
    zoomAbout,
    startMomentum,
    stopMomentum,
    animateTo,
  };
}
