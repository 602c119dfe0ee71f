import {
  flattenPath,
  getDistance,
  getPolylineLength,
  resamplePolyline,
  type Point,
} from "@sumizora/core";
import { Fragment } from "react";
import { Circle, Text as SvgText } from "react-native-svg";

import { FONT_FAMILIES } from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";

// Lengths are in the units of the stroke box.
const BADGE_RADIUS = 3.3;
const FONT_SIZE = 4.4;
const SAMPLE_SPACING = 3;
/** How many samples a badge may slide along its stroke. */
const MAX_SLIDE_COUNT = 4;
/** Ink that is further than this from the start of a stroke cannot touch its badge. */
const MAX_INK_DISTANCE = MAX_SLIDE_COUNT * SAMPLE_SPACING + BADGE_RADIUS;

/** Numbers the first `count` of `strokes`, inside an Svg. */
export function StrokeNumbers({ strokes, count }: { strokes: readonly string[]; count: number }) {
  const { colors } = useTheme();
  const positions = positionBadges(strokes);
  return positions.slice(0, count).map(({ x, y }, index) => (
    <Fragment key={index}>
      <Circle
        cx={x}
        cy={y}
        r={BADGE_RADIUS}
        fill={colors.button}
        stroke={colors.card}
        strokeWidth={0.5}
      />
      <SvgText
        x={x}
        y={y + 0.36 * FONT_SIZE}
        fill={colors.onButton}
        fontFamily={FONT_FAMILIES.semibold}
        fontSize={FONT_SIZE}
        textAnchor="middle"
      >
        {index + 1}
      </SvgText>
    </Fragment>
  ));
}

/** Puts each badge at its stroke's start, or just past a junction, so that its owner is clear. */
function positionBadges(strokes: readonly string[]): Point[] {
  const polylines = strokes.map((path) => {
    const points = flattenPath(path);
    return resamplePolyline(points, 2 + Math.floor(getPolylineLength(points) / SAMPLE_SPACING));
  });
  const badges: Point[] = [];
  for (const polyline of polylines) {
    const otherInk = polylines
      .filter((other) => other !== polyline)
      .flat()
      .filter((point) => getDistance(point, polyline[0]!) <= MAX_INK_DISTANCE);
    const candidates = polyline.slice(
      0,
      Math.min(MAX_SLIDE_COUNT + 1, Math.ceil(polyline.length / 2)),
    );
    const clearances = candidates.map((candidate) =>
      Math.min(
        BADGE_RADIUS,
        ...otherInk.map((point) => getDistance(point, candidate)),
        ...badges.map((badge) => getDistance(badge, candidate) - BADGE_RADIUS),
      ),
    );
    badges.push(candidates[clearances.indexOf(Math.max(...clearances))]!);
  }
  return badges;
}
