import { STROKE_BOX_SIZE, type Star } from "@sumizora/core";
import { Path, Text, type StrokeProps } from "react-native-svg";

import { STROKE_PROPS } from "@/components/kanji/stroke-props";
import { FONT_FAMILIES } from "@/constants/typography";
import { useKanji } from "@/hooks/useCatalogue";

/** The font size, relative to the radius of the disc. */
const SIZE_RATIO = 1.35;
/** Distance from the centre of an ideograph down to its baseline, in ems. */
const BASELINE_OFFSET = 0.37;

interface StarLabelsProps {
  stars: readonly Star[];
  radius: number;
  color: string;
  opacity: number;
}

/** The kanji inside `stars`. One Text element positions every typeset character. */
export function StarLabels({ stars, radius, color, opacity }: StarLabelsProps) {
  const size = SIZE_RATIO * radius;
  const typesetStars = stars.filter(canTypeset);
  return (
    <>
      {typesetStars.length > 0 && (
        <Text
          x={typesetStars.map(({ x }) => x - size / 2).join(" ")}
          y={typesetStars.map(({ y }) => y + BASELINE_OFFSET * size).join(" ")}
          fill={color}
          fillOpacity={opacity}
          fontFamily={FONT_FAMILIES.kanji}
          fontSize={size}
        >
          {typesetStars.map(({ item }) => item.id).join("")}
        </Text>
      )}
      {stars
        .filter((star) => !canTypeset(star))
        .map((star) => (
          <DrawnLabel
            key={star.item.id}
            star={star}
            size={size}
            stroke={color}
            strokeOpacity={opacity}
          />
        ))}
    </>
  );
}

/** Platforms disagree on how many entries of a position list a surrogate pair consumes. */
function canTypeset({ item }: Star): boolean {
  return item.hasFontGlyph && item.id.length === 1;
}

function DrawnLabel({ star, size, ...strokeProps }: StrokeProps & { star: Star; size: number }) {
  const kanji = useKanji(star.item.id);
  if (!kanji) return null;
  const origin = `${star.x - size / 2} ${star.y - size / 2}`;
  return (
    <Path
      {...STROKE_PROPS}
      d={kanji.strokes.join("")}
      {...strokeProps}
      transform={`translate(${origin}) scale(${size / STROKE_BOX_SIZE})`}
    />
  );
}
