import type { Sky, Star } from "@sumizora/core";
import { Path } from "react-native-svg";

import { Links } from "@/components/sky/Links";
import { BRIGHTEST_STYLE, getDrawnRadius, groupStarsByStyle } from "@/components/sky/star-style";
import { StarBodies, StarGlow } from "@/components/sky/StarLayers";
import { SKY_COLORS } from "@/constants/palette";
import { useKanji } from "@/hooks/useCatalogue";

interface StarFocusProps {
  sky: Sky;
  star: Star;
  scale: number;
}

/** Lights a star, its parts, its users and its look-alikes, in every family. */
export function StarFocus({ sky, star, scale }: StarFocusProps) {
  const { id, componentIds } = star.item;
  const lookAlikeIds = useKanji(id)?.lookAlikeIds ?? [];
  const relatives = sky.stars.filter(
    ({ item }) => componentIds.includes(item.id) || item.componentIds.includes(id),
  );
  const lookAlikes = sky.stars.filter(({ item }) => lookAlikeIds.includes(item.id));
  const createLink = (user: Star) => ({ part: star, user });

  return (
    <>
      <Links
        links={relatives.map(createLink)}
        stroke={SKY_COLORS.skyAccent}
        strokeOpacity={Math.min(0.9, 3 / Math.sqrt(relatives.length))}
        strokeWidth={1.2 / scale}
      />
      <Links
        links={lookAlikes.map(createLink)}
        stroke={SKY_COLORS.starLookAlike}
        strokeDasharray={[4 / scale, 5 / scale]}
        strokeOpacity={0.8}
        strokeWidth={1.2 / scale}
      />
      {groupStarsByStyle([star, ...relatives, ...lookAlikes]).map(([key, group]) => (
        <StarBodies key={key} group={group} scale={scale} />
      ))}
      <StarRings stars={relatives} color={SKY_COLORS.skyAccent} scale={scale} />
      <StarRings stars={lookAlikes} color={SKY_COLORS.starLookAlike} scale={scale} />
      <StarRings stars={[star]} color={SKY_COLORS.skyText} scale={scale} gap={4} />
    </>
  );
}

/** Shows a new learner where their sky begins. */
export function FirstStarMarker({ star, scale }: Omit<StarFocusProps, "sky">) {
  const group = { ...BRIGHTEST_STYLE, stars: [star] };
  return (
    <>
      <StarGlow group={group} scale={scale} />
      <StarBodies group={{ ...group, brightness: 0 }} scale={scale} />
      <StarRings stars={[star]} color={SKY_COLORS.starGlow} scale={scale} gap={5} />
    </>
  );
}

interface StarRingsProps {
  stars: readonly Star[];
  color: string;
  scale: number;
  /** Screen points between a star and its ring. */
  gap?: number;
}

function StarRings({ stars, color, scale, gap = 0 }: StarRingsProps) {
  if (stars.length === 0) return null;
  const radius = getDrawnRadius(BRIGHTEST_STYLE, scale) + gap / scale;
  const formatHalfCircle = (direction: number) =>
    `a${radius} ${radius} 0 0 1 ${2 * radius * direction} 0`;
  const circle = formatHalfCircle(1) + formatHalfCircle(-1);
  const path = stars.map(({ x, y }) => `M${x - radius} ${y}${circle}`).join("");
  return <Path d={path} fill="none" stroke={color} strokeWidth={1.5 / scale} />;
}
