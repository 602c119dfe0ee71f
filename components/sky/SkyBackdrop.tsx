import type { Camera, Sky, ViewSize } from "@sumizora/core";
import { useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SKY_COLORS } from "@/constants/palette";
import { useLayoutSize } from "@/hooks/useLayoutSize";

import { SkyCanvas, SkyDrawing, type SkyView } from "./SkyDrawing";
import { SkyFade, SkyGround } from "./SkyGradients";

interface SkyBackdropProps {
  sky: Sky;
  renderOverlay?: (view: SkyView) => ReactNode;
  getCamera: (size: ViewSize) => Camera;
  /** The fraction of the height, from the top, at which the stars have faded out. */
  darkAt?: number;
}

/** A still sky that fills its parent and darkens towards the bottom, where text goes. */
export function SkyBackdrop({ sky, renderOverlay, getCamera, darkAt = 0.78 }: SkyBackdropProps) {
  const [size, handleLayout] = useLayoutSize();
  const view = useMemo(() => size && { size, camera: getCamera(size) }, [getCamera, size]);
  const familySky = useMemo(() => ({ ...sky, crossLinks: [] }), [sky]);

  return (
    <View onLayout={handleLayout} style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <SkyGround />
      {view && (
        <SkyCanvas {...view}>
          <SkyDrawing sky={familySky} {...view} />
        </SkyCanvas>
      )}
      {view && renderOverlay?.(view)}
      <SkyFade clearAt={darkAt - 0.3} darkAt={darkAt} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: SKY_COLORS.skyEdge, overflow: "hidden", pointerEvents: "none" },
});
