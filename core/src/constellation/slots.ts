import { getDistance, type Point } from "../writing/index.ts";

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
/** The distance between the two closest points of a spiral whose radius is the root of the index. */
const MIN_SPIRAL_DISTANCE = 1.6;
/** 2 gives an ellipse. A higher exponent also fills the corners of the screen. */
const OUTLINE_EXPONENT = 4;

/** A position that one star can take. Free slots form a doubly linked list in order of `y`. */
export interface Slot extends Point {
  isTaken: boolean;
  above?: Slot;
  below?: Slot;
}

/** Returns `count` points of Vogel's spiral that fill a superellipse, from its centre outwards. */
export function createSlots(count: number, minDistance: number, aspectRatio: number): Slot[] {
  // The spiral fills a disc, which must contain the superellipse's bounding rectangle.
  const length = Math.ceil((count * (aspectRatio + 1 / aspectRatio) * Math.PI) / 2);
  const slots: Slot[] = Array.from({ length }, (_, index) => {
    const radius = (minDistance / MIN_SPIRAL_DISTANCE) * Math.sqrt(index + 1);
    const x = Math.round(10 * radius * Math.cos(index * GOLDEN_ANGLE)) / 10;
    const y = Math.round(10 * radius * Math.sin(index * GOLDEN_ANGLE)) / 10;
    const norm = (x / aspectRatio) ** OUTLINE_EXPONENT + y ** OUTLINE_EXPONENT;
    return { x, y, norm, isTaken: false };
  })
    .sort((a, b) => a.norm - b.norm)
    .slice(0, count);

  [...slots]
    .sort((a, b) => a.y - b.y)
    .forEach((slot, index, slotsByY) => {
      slot.above = slotsByY[index - 1];
      slot.below = slotsByY[index + 1];
    });
  return slots;
}

/** Marks the free slot nearest to `target` as taken, and returns it. One must be free. */
export function takeNearestSlot(target: Slot): Slot {
  let nearestSlot = target;
  let nearestDistance = target.isTaken ? Infinity : 0;
  for (const direction of ["above", "below"] as const) {
    let slot = target[direction];
    while (slot && Math.abs(slot.y - target.y) < nearestDistance) {
      const distance = slot.isTaken ? Infinity : getDistance(slot, target);
      if (distance < nearestDistance) {
        nearestSlot = slot;
        nearestDistance = distance;
      }
      slot = slot[direction];
    }
  }
  nearestSlot.isTaken = true;
  // A taken slot keeps its own links, so a search can still start from it.
  const { above, below } = nearestSlot;
  if (above) above.below = below;
  if (below) below.above = above;
  return nearestSlot;
}
