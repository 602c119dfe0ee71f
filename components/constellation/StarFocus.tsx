import { findStars, getLabelRadius, type Sky, type Star } from "@sumizora/core";
import { Circle } from "react-native-svg";

import { Links } from "@/components/sky/Links";
import { UNFILLED } from "@/components/sky/sky-paths";
import { StarGlow } from "@/components/sky/StarLayers";
import { SKY_COLORS } from "@/constants/palette";

import type { RelativeGroup } from "./useRelatives";

/** Screen points between a star and its ring. */
const RING_GAP = 4;

interface StarMarkerProps {
  star: Star;
  scale: number;
}

interface StarFocusProps extends StarMarkerProps {
  sky: Sky;
  relatives: readonly RelativeGroup[];
}

/** Rings a star, and draws its links of every kind, however long they are. */
export function StarFocus({ sky, star, relatives, scale }: StarFocusProps) {
  return (
    <>
      {[...relatives].reverse().map(({ kind, ids }) => {
        const links = findStars(sky, ids).map((relative) => ({ from: star, to: relative }));
        const opacity = Math.min(0.9, 3 / Math.sqrt(links.length));
        return <Links key={kind} kind={kind} links={links} scale={scale} strokeOpacity={opacity} />;
      })}
      <StarRing star={star} scale={scale} color={SKY_COLORS.skyText} />
    </>
  );
}

/** Marks the learner's newest star, or the one that they will light first. */
export function HomeStarMarker({ star, scale }: StarMarkerProps) {
  return (
    <>
      <StarGlow
        group={{ shape: "label", isLocked: false, isDimmed: false, brightness: 1, stars: [star] }}
        scale={scale}
      />
      <StarRing star={star} scale={scale} color={SKY_COLORS.starGlow} />
    </>
  );
}

function StarRing({ star, scale, color }: StarMarkerProps & { color: string }) {
  return (
    <Circle
      cx={star.x}
      cy={star.y}
      r={getLabelRadius(scale) + RING_GAP / scale}
      fill={UNFILLED}
      stroke={color}
      strokeWidth={1.5 / scale}
    />
  );
}
