import { getDistance, type Point } from "../writing/index.ts";
import { findStars, type Sky } from "./sky.ts";
import { isStarLit, sortByPriority, STAR_RADIUS, type Star } from "./star.ts";

/** From this scale up every star has a label. Below it, labels keep the size that they have here. */
const FULL_LABEL_SCALE = 1.1;
/** In screen points, at scale 0. Without a gap, labels would hide the sky from afar. */
const MAX_LABEL_GAP = 26;
/** The scale at which the labels of the closest stars touch. */
const MIN_GAPLESS_SCALE = 0.9;
/** This many of the newest stars need no gap, so that a beginner can read all of theirs. */
const GAPLESS_LABEL_COUNT = 30;

/** Returns the radius of the disc that holds a kanji, in layout units. */
export function getLabelRadius(scale: number): number {
  return STAR_RADIUS * Math.max(1, FULL_LABEL_SCALE / scale);
}

/**
 * Returns the stars that have room to show their kanji, trying `priorityIds` first. It considers the
 * whole sky, so that a pan never changes the labels.
 */
export function selectLabelledStars(
  sky: Sky,
  scale: number,
  priorityIds: readonly string[] = [],
): ReadonlySet<Star> {
  if (scale >= FULL_LABEL_SCALE) return new Set(sky.stars);
  const diameter = 2 * getLabelRadius(scale);
  const gap = MAX_LABEL_GAP * Math.max(0, 1 - scale / MIN_GAPLESS_SCALE) ** 2;
  const spacing = diameter + gap / scale;
  const labelGrid = createCollisionGrid(spacing);
  const litGrid = createCollisionGrid(spacing);
  const priorityStars = findStars(sky, priorityIds);
  const labelledStars = new Set<Star>();

  [...priorityStars, ...sortByPriority(sky.stars)].forEach((star, rank) => {
    const isLit = isStarLit(star);
    if (isLit) litGrid.addPoint(star);
    const isPreferred = isLit || rank < priorityStars.length;
    // An unlit star's label must not hide a lit star.
    if (!isPreferred && litGrid.hasPointWithin(diameter, star)) return;
    const needsGap = !isPreferred || rank >= GAPLESS_LABEL_COUNT;
    if (labelGrid.hasPointWithin(needsGap ? spacing : diameter, star)) return;
    labelGrid.addPoint(star);
    labelledStars.add(star);
  });
  return labelledStars;
}

/** Exceeds the number of cells across any sky. */
const GRID_WIDTH = 1024;
const NEIGHBOR_OFFSETS = [-GRID_WIDTH, 0, GRID_WIDTH].flatMap((row) => [row - 1, row, row + 1]);

/** A spatial hash, for distances of up to `cellSize`. */
function createCollisionGrid(cellSize: number) {
  const cells = new Map<number, Point[]>();
  const getCellKey = ({ x, y }: Point) =>
    Math.floor(y / cellSize) * GRID_WIDTH + Math.floor(x / cellSize);

  return {
    addPoint(point: Point): void {
      const key = getCellKey(point);
      cells.set(key, [...(cells.get(key) ?? []), point]);
    },
    hasPointWithin(distance: number, point: Point): boolean {
      const key = getCellKey(point);
      const isTooClose = (other: Point) => getDistance(point, other) < distance;
      return NEIGHBOR_OFFSETS.some((offset) => cells.get(key + offset)?.some(isTooClose));
    },
  };
}
