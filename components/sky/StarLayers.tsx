import { SKY_COLORS } from "@/constants/palette";

import { Dots } from "./Dots";
import { formatDotsPath } from "./sky-paths";
import { getDrawnRadius, type StarGroup } from "./star-style";
import { StarLabels } from "./StarLabels";

/** In screen points. Bands this narrow blend into a gradient. */
const GLOW_BAND_WIDTH = 1.75;
const MAX_GLOW_BAND_COUNT = 10;
const DIMMED_OPACITY = 0.45;

interface StarLayerProps {
  group: StarGroup;
  scale: number;
}

/** Stacked translucent dots: a real gradient would need an element for each star. */
export function StarGlow({ group, scale }: StarLayerProps) {
  const { shape, brightness, stars } = group;
  if (brightness === 0 || group.isDimmed) return null;
  const path = formatDotsPath(stars);
  const radius = getDrawnRadius(group, scale);
  const extent = radius * (shape === "label" ? 0.5 + 0.6 * brightness : 2.2 + 2.5 * scale);
  const bandCount = Math.min(Math.ceil((extent * scale) / GLOW_BAND_WIDTH), MAX_GLOW_BAND_COUNT);

  return Array.from({ length: bandCount }, (_, index) => {
    const distance = (index + 1) / bandCount;
    return (
      <Dots
        key={index}
        path={path}
        radius={radius + extent * distance}
        color={SKY_COLORS.starGlow}
        opacity={((0.45 + 0.45 * brightness) * (1.12 - distance)) / bandCount}
      />
    );
  });
}

/** Points of light, or ringed discs that hold their kanji. */
export function StarBodies({ group, scale }: StarLayerProps) {
  const { shape, brightness, stars } = group;
  const path = formatDotsPath(stars);
  const radius = getDrawnRadius(group, scale);
  const color = getStarColor(group);
  const labelOpacity = group.isDimmed ? DIMMED_OPACITY : 1;
  const opacity = labelOpacity * (brightness > 0 ? 0.7 + 0.3 * brightness : 0.5);

  if (shape !== "label")
    return <Dots path={path} radius={radius} color={color} opacity={opacity} />;
  const ringColor = brightness > 0 ? SKY_COLORS.starGlow : color;
  const ringWidth = radius * (0.06 + 0.06 * brightness);
  return (
    <>
      <Dots path={path} radius={radius} color={ringColor} opacity={opacity} />
      <Dots path={path} radius={radius - ringWidth} color={SKY_COLORS.starDisc} />
      <StarLabels
        stars={stars}
        radius={radius}
        color={group.isLocked ? SKY_COLORS.starLockedLabel : color}
        opacity={labelOpacity}
      />
    </>
  );
}

function getStarColor({ isLocked, brightness }: StarGroup): string {
  if (isLocked) return SKY_COLORS.starLocked;
  return brightness > 0 ? SKY_COLORS.star : SKY_COLORS.starUnseen;
}
