import { cullSky, isLinkLit, type Camera, type Sky, type ViewSize } from "@sumizora/core";
import { type PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import Svg from "react-native-svg";

import { SKY_COLORS } from "@/constants/palette";

import { Links } from "./Links";
import { groupStarsByStyle } from "./star-style";
import { StarBodies, StarGlow } from "./StarLayers";

/** In screen points: one pixel of a dense display, which is also the cheapest line to draw. */
const CROSS_LINK_WIDTH = 0.33;

export interface SkyView {
  camera: Camera;
  size: ViewSize;
}

/** An Svg whose children use layout units and are seen through `camera`. */
export function SkyCanvas({ camera, size, children }: PropsWithChildren<SkyView>) {
  const width = size.width / camera.scale;
  const height = size.height / camera.scale;
  const viewBox = [camera.x - width / 2, camera.y - height / 2, width, height].join(" ");
  return (
    <Svg {...size} viewBox={viewBox} style={styles.canvas} aria-hidden>
      {children}
    </Svg>
  );
}

/** The stars and links of `sky` that are in view, for a SkyCanvas. */
export function SkyDrawing({ sky, camera, size }: SkyView & { sky: Sky }) {
  const { stars, familyLinks, crossLinks } = cullSky(sky, camera, size);
  const groups = groupStarsByStyle(stars);
  const { scale } = camera;
  const linkWidth = 0.7 / Math.sqrt(scale);

  return (
    <>
      <Links
        links={crossLinks}
        stroke={SKY_COLORS.starUnseen}
        // More links get fainter, or they would fog the sky.
        strokeOpacity={Math.min(0.5, 2.2 / Math.sqrt(crossLinks.length))}
        strokeWidth={CROSS_LINK_WIDTH / scale}
      />
      <Links
        links={familyLinks.filter((link) => !isLinkLit(link))}
        stroke={SKY_COLORS.starUnseen}
        strokeOpacity={0.3}
        strokeWidth={linkWidth}
      />
      <Links
        links={familyLinks.filter(isLinkLit)}
        stroke={SKY_COLORS.starGlow}
        strokeOpacity={0.6}
        strokeWidth={linkWidth}
      />
      {groups.map(([key, group]) => (
        <StarGlow key={key} group={group} scale={scale} />
      ))}
      {groups.map(([key, group]) => (
        <StarBodies key={key} group={group} scale={scale} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  canvas: { position: "absolute" },
});
