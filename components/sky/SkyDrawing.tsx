import { cullSky, type Camera, type Sky, type ViewSize } from "@sumizora/core";
import { type PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import Svg from "react-native-svg";

import { SkyLinks } from "./SkyLinks";
import { groupStarsByStyle, type StarEmphasis } from "./star-style";
import { StarBodies, StarGlow } from "./StarLayers";

interface SkyDrawingProps extends PropsWithChildren<StarEmphasis> {
  sky: Sky;
  camera: Camera;
  size: ViewSize;
}

/** Draws what `camera` sees of `sky`. `children` are SVG in layout units, just below the stars. */
export function SkyDrawing({ sky, camera, size, children, ...emphasis }: SkyDrawingProps) {
  const visibleSky = cullSky(sky, camera, size);
  const groups = groupStarsByStyle(visibleSky.stars, emphasis);
  const { x, y, scale } = camera;
  const [width, height] = [size.width / scale, size.height / scale];
  const viewBox = [x - width / 2, y - height / 2, width, height].join(" ");

  return (
    <Svg {...size} viewBox={viewBox} style={styles.canvas} aria-hidden>
      <SkyLinks sky={visibleSky} scale={scale} isDimmed={emphasis.highlightedStars !== undefined} />
      {groups.map(([key, group]) => (
        <StarGlow key={key} group={group} scale={scale} />
      ))}
      {children}
      {groups.map(([key, group]) => (
        <StarBodies key={key} group={group} scale={scale} />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  canvas: { position: "absolute" },
});
