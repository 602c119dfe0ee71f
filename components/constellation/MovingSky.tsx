import type { Camera, ViewSize } from "@sumizora/core";
import { useEffect, useRef, type ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import Animated, { useAnimatedReaction, useAnimatedStyle } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { Dispose } from "@/services/ports";

import { runAfterFrames } from "./run-after-frames";
import type { SkyCamera } from "./useSkyCamera";

/**
 * Screen points drawn beyond each edge. A browser rasterises only the tiles in view. Phones
 * allocate one bitmap, and Android crashes if that is much larger than the screen.
 */
const OVERSCAN = Platform.OS === "web" ? 700 : 160;
/** A timer would mistake one slow frame for the end of a gesture, and add a redraw to it. */
const SETTLE_FRAME_COUNT = 8;

interface MovingSkyProps {
  size: ViewSize;
  camera: SkyCamera;
  /** The camera that `renderDrawing` draws through. */
  drawnCamera: Camera;
  onRedraw: (camera: Camera) => void;
  renderDrawing: (drawnSize: ViewSize) => ReactNode;
}

/**
 * Moves one drawing of the sky with a transform, which needs no render. It draws again only after a
 * zoom, to be sharp, or when the view nears the edge of the drawing.
 */
export function MovingSky({ size, camera, drawnCamera, onRedraw, renderDrawing }: MovingSkyProps) {
  const { x, y, scale } = camera;
  const cancelRedraw = useRef<Dispose>(undefined);
  const drawnSize = { width: size.width + 2 * OVERSCAN, height: size.height + 2 * OVERSCAN };

  function handleCameraMove(liveCamera: Camera): void {
    cancelRedraw.current?.();
    const margin = getRemainingMargin(drawnCamera, liveCamera, size);
    const hasZoomed = liveCamera.scale !== drawnCamera.scale;
    if (margin < 0 && !hasZoomed) {
      onRedraw(liveCamera);
    } else if (margin < OVERSCAN / 2 || hasZoomed) {
      cancelRedraw.current = runAfterFrames(SETTLE_FRAME_COUNT, () => onRedraw(liveCamera));
    }
  }

  useEffect(() => () => cancelRedraw.current?.(), []);
  useAnimatedReaction(
    () => ({ x: x.get(), y: y.get(), scale: scale.get() }),
    (current, previous) => {
      if (!previous) return;
      if (
        current.x !== previous.x ||
        current.y !== previous.y ||
        current.scale !== previous.scale
      ) {
        scheduleOnRN(handleCameraMove, current);
      }
    },
  );

  // Two nested transforms, so that a new drawing and its placement change in the same frame.
  const layoutToScreen = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }, { translateX: -x.get() }, { translateY: -y.get() }],
  }));
  const drawingToLayout = {
    transform: [
      { translateX: drawnCamera.x },
      { translateY: drawnCamera.y },
      { scale: 1 / drawnCamera.scale },
    ],
  };

  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.layer, layoutToScreen]}>
      <View style={[styles.layer, styles.drawing, drawnSize, drawingToLayout]}>
        {renderDrawing(drawnSize)}
      </View>
    </Animated.View>
  );
}

/** Returns the points of the drawing between the live view and the drawing's nearest edge. */
function getRemainingMargin(drawn: Camera, live: Camera, size: ViewSize): number {
  const getAxisMargin = (offset: number, length: number) =>
    length / 2 + OVERSCAN - (Math.abs(offset) + length / 2 / live.scale) * drawn.scale;
  return Math.min(
    getAxisMargin(live.x - drawn.x, size.width),
    getAxisMargin(live.y - drawn.y, size.height),
  );
}

const styles = StyleSheet.create({
  layer: {
    pointerEvents: "none",
    // Without geometricPrecision, Chromium lays out SVG text again at every scale.
    ...Platform.select({ web: { willChange: "transform", textRendering: "geometricPrecision" } }),
  },
  drawing: { position: "absolute", left: -OVERSCAN, top: -OVERSCAN },
});
