import { STAR_RADIUS, STROKE_BOX_SIZE, type Star } from "@sumizora/core";
import { Path, Text } from "react-native-svg";

import { STROKE_PROPS } from "@/components/kanji/stroke-props";
import { FONT_FAMILIES } from "@/constants/typography";
import { useKanji } from "@/hooks/useCatalogue";

const LABEL_SIZE = 1.3 * STAR_RADIUS;
/** Distance from the centre of an ideograph down to its baseline. */
const BASELINE_OFFSET = 0.37 * LABEL_SIZE;

/** The kanji inside `stars`. One Text element positions every typeset character. */
export function StarLabels({ stars, color }: { stars: readonly Star[]; color: string }) {
  const typesetStars = stars.filter(canTypeset);
  return (
    <>
      {typesetStars.length > 0 && (
        <Text
          x={typesetStars.map(({ x }) => x - LABEL_SIZE / 2).join(" ")}
          y={typesetStars.map(({ y }) => y + BASELINE_OFFSET).join(" ")}
          fill={color}
          fontFamily={FONT_FAMILIES.kanji}
          fontSize={LABEL_SIZE}
        >
          {typesetStars.map(({ item }) => item.id).join("")}
        </Text>
      )}
      {stars
        .filter((star) => !canTypeset(star))
        .map((star) => (
          <DrawnLabel key={star.item.id} star={star} color={color} />
        ))}
    </>
  );
}

/** Platforms disagree on how many entries of a position list a surrogate pair consumes. */
function canTypeset({ item }: Star): boolean {
  return item.hasFontGlyph && item.id.length === 1;
}

function DrawnLabel({ star, color }: { star: Star; color: string }) {
  const kanji = useKanji(star.item.id);
  if (!kanji) return null;
  const origin = `${star.x - LABEL_SIZE / 2} ${star.y - LABEL_SIZE / 2}`;
  return (
    <Path
      {...STROKE_PROPS}
      d={kanji.strokes.join("")}
      stroke={color}
      transform={`translate(${origin}) scale(${LABEL_SIZE / STROKE_BOX_SIZE})`}
    />
  );
}
