import { getBounds, fitCamera, type Camera, type Point, type ViewSize } from "@sumizora/core";
import { useMemo } from "react";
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
const MOVE_TIMING = { duration: 320 };

export type SkyCamera = ReturnType<typeof useSkyCamera>;

/** A camera that moves on the UI thread and never leaves the bounding box of `limitPoints`. */
export function useSkyCamera(initialCamera: Camera, limitPoints: readonly Point[], size: ViewSize) {
  const x = useSharedValue(initialCamera.x);
  const y = useSharedValue(initialCamera.y);
  const scale = useSharedValue(initialCamera.scale);

  return useMemo(() => {
    const { center, width, height } = getBounds(limitPoints);
    const [minX, maxX] = [center.x - width / 2, center.x + width / 2];
    const [minY, maxY] = [center.y - height / 2, center.y + height / 2];
    const minScale = MIN_SCALE_RATIO * fitCamera(limitPoints, size).scale;

    const getCamera = (): Camera => {
      "worklet";
      return { x: x.get(), y: y.get(), scale: scale.get() };
    };

    /** Distances are in screen points. */
    const panBy = (deltaX: number, deltaY: number) => {
      "worklet";
      x.set(clamp(x.get() - deltaX / scale.get(), minX, maxX));
      y.set(clamp(y.get() - deltaY / scale.get(), minY, maxY));
    };

    /** Keeps the sky under the screen point `focal` in place. */
    const zoomAbout = (focal: Point, factor: number) => {
      "worklet";
      const nextScale = clamp(scale.get() * factor, minScale, MAX_SCALE);
      const shift = 1 - nextScale / scale.get();
      scale.set(nextScale);
      panBy((focal.x - size.width / 2) * shift, (focal.y - size.height / 2) * shift);
    };

    /** Velocities are in screen points per second. */
    const startMomentum = (velocityX: number, velocityY: number) => {
      "worklet";
      const decay = { deceleration: 0.996, velocityFactor: 1 / scale.get() };
      x.set(withDecay({ ...decay, velocity: -velocityX, clamp: [minX, maxX] }));
      y.set(withDecay({ ...decay, velocity: -velocityY, clamp: [minY, maxY] }));
    };

    const stopMomentum = () => {
      "worklet";
      cancelAnimation(x);
      cancelAnimation(y);
    };

    const animateTo = (target: Camera) => {
      x.set(withTiming(target.x, MOVE_TIMING));
      y.set(withTiming(target.y, MOVE_TIMING));
      scale.set(withTiming(clamp(target.scale, minScale, MAX_SCALE), MOVE_TIMING));
    };

    return {
      x,
      y,
      scale,
      getCamera,
      panBy,
      zoomAbout,
      startMomentum,
      stopMomentum,
      animateTo,
    };
  }, [limitPoints, scale, size, x, y]);
}
