import type { Camera, Sky, ViewSize } from "@sumizora/core";
import { useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import Animated, { useAnimatedReaction, useAnimatedStyle } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { SkyCanvas, SkyDrawing } from "@/components/sky/SkyDrawing";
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
  sky: Sky;
  size: ViewSize;
  camera: SkyCamera;
  initialCamera: Camera;
  /** Returns SVG in layout units, drawn over the stars. */
  renderOverlay: (scale: number) => ReactNode;
}

/**
 * Moves one drawing of the sky with a transform, which needs no render. It draws again only after a
 * zoom, to be sharp, or when the view nears the edge of the drawing.
 */
export function MovingSky({ sky, size, camera, initialCamera, renderOverlay }: MovingSkyProps) {
  const { x, y, scale } = camera;
  const [drawnCamera, setDrawnCamera] = useState(initialCamera);
  const cancelRedraw = useRef<Dispose>(undefined);
  const drawnSize = useMemo(
    () => ({ width: size.width + 2 * OVERSCAN, height: size.height + 2 * OVERSCAN }),
    [size],
  );

  const handleCameraMove = useCallback(
    (liveCamera: Camera) => {
      cancelRedraw.current?.();
      const margin = getRemainingMargin(drawnCamera, liveCamera, size);
      const hasZoomed = liveCamera.scale !== drawnCamera.scale;
      if (margin < 0 && !hasZoomed) {
        setDrawnCamera(liveCamera);
      } else if (margin < OVERSCAN / 2 || hasZoomed) {
        cancelRedraw.current = runAfterFrames(SETTLE_FRAME_COUNT, () => setDrawnCamera(liveCamera));
      }
    },
    [drawnCamera, size],
  );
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
        <SkyCanvas camera={drawnCamera} size={drawnSize}>
          <SkyDrawing sky={sky} camera={drawnCamera} size={drawnSize} />
          {renderOverlay(drawnCamera.scale)}
        </SkyCanvas>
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
