import type { Camera, Sky, ViewSize } from "@sumizora/core";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { SKY_COLORS } from "@/constants/palette";
import { useLayoutSize } from "@/hooks/useLayoutSize";

import { SkyCanvas, SkyDrawing } from "./SkyDrawing";
import { SkyFade, SkyGround } from "./SkyGradients";

const LIGHT_UP_ANIMATION = FadeIn.delay(250).duration(900);

interface SkyBackdropProps {
  sky: Sky;
  /** Fades in over `sky`. */
  overlaySky?: Sky;
  getCamera: (size: ViewSize) => Camera;
}

/** A still sky that fills its parent and darkens towards the bottom, where text goes. */
export function SkyBackdrop({ sky, overlaySky, getCamera }: SkyBackdropProps) {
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
      {view && overlaySky && (
        <Animated.View entering={LIGHT_UP_ANIMATION} style={StyleSheet.absoluteFill}>
          <SkyCanvas {...view}>
            <SkyDrawing sky={overlaySky} {...view} />
          </SkyCanvas>
        </Animated.View>
      )}
      <SkyFade clearAt={0.4} darkAt={0.8} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: SKY_COLORS.skyEdge, overflow: "hidden", pointerEvents: "none" },
});
