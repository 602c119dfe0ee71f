import { getDistance, type Point } from "../writing/index.ts";
import { getLabelRadius } from "./labels.ts";
import { isStarLit, type Star } from "./star.ts";

// In screen points.
/** How far outside a star a finger may land. */
const TAP_TOLERANCE = 24;
/** How much nearer a lit or a labelled star counts as being. */
const LIT_BONUS = 14;
const LABEL_BONUS = 4;

export interface DrawnStars {
  stars: readonly Star[];
  labelledStars: ReadonlySet<Star>;
  scale: number;
}

/** Returns the star that a tap at the layout point `point` most likely meant. */
export function findTappedStar(drawn: DrawnStars, point: Point): Star | undefined {
  const { stars, labelledStars, scale } = drawn;
  const labelRadius = getLabelRadius(scale);
  let bestStar: Star | undefined;
  let bestScore = Infinity;

  for (const star of stars) {
    const isLabelled = labelledStars.has(star);
    const distance = (getDistance(star, point) - (isLabelled ? labelRadius : 0)) * scale;
    if (isLabelled && distance <= 0) return star;
    const score = distance - (isStarLit(star) ? LIT_BONUS : 0) - (isLabelled ? LABEL_BONUS : 0);
    if (distance <= TAP_TOLERANCE && score < bestScore) {
      bestStar = star;
      bestScore = score;
    }
  }
  return bestStar;
}

/** `stars` must not be empty. */
export function findNearestStar(stars: readonly Star[], point: Point): Star {
  return stars.reduce((a, b) => (getDistance(b, point) < getDistance(a, point) ? b : a));
}
