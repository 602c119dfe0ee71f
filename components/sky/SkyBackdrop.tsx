import { isLinkShort, type Camera, type Sky, type ViewSize } from "@sumizora/core";
import { StyleSheet, View } from "react-native";

import { SKY_COLORS } from "@/constants/palette";
import { useLayoutSize } from "@/hooks/useLayoutSize";

import { SkyDrawing } from "./SkyDrawing";
import { SkyFade, SkyGround } from "./SkyGradients";

interface SkyBackdropProps {
  sky: Sky;
  getCamera: (size: ViewSize) => Camera;
  /** The fraction of the height, from the top, at which the stars have faded out. */
  darkAt?: number;
}

/** A still sky that fills its parent and darkens towards the bottom, where text goes. */
export function SkyBackdrop({ sky, getCamera, darkAt = 0.78 }: SkyBackdropProps) {
  const [size, handleLayout] = useLayoutSize();
  const view = size && { size, camera: getCamera(size) };
  const partLinks = sky.partLinks.filter(isLinkShort);

  return (
    <View onLayout={handleLayout} style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <SkyGround />
      {view && <SkyDrawing sky={{ ...sky, partLinks }} {...view} />}
      <SkyFade clearAt={darkAt - 0.3} darkAt={darkAt} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: SKY_COLORS.skyEdge, overflow: "hidden", pointerEvents: "none" },
});
