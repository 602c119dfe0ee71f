import type { Candidate } from "./candidates.ts";
import type { DrawnStroke } from "./drawing.ts";
import { POINTS_PER_STROKE } from "./sketch.ts";
import { SKETCH_LENGTH } from "./templates.ts";

interface NearestStroke {
  /** -1 if no stroke is near. */
  index: number;
  /**
   * Root-mean-square distance between corresponding points, relative to the frame's spread. It is
   * capped at the stroke's `maxDistance`, which limits the cost of one stray stroke.
   */
  distance: number;
}

/**
 * The matcher's inner loop, over tens of thousands of stroke pairs for one drawing. It is unrolled
 * and uses the template's integer coordinates, which matters on an engine without a JIT.
 */
export function findNearestStroke(
  { template: { records }, strokeCount, frame }: Candidate,
  { sketches, maxDistance }: DrawnStroke,
  excludedIndexes?: ReadonlySet<number>,
): NearestStroke {
  const { centerX, centerY, spreadX, spreadY } = frame;
  const unitSquareSum = POINTS_PER_STROKE * spreadX * spreadY;
  let minSquareSum = unitSquareSum * maxDistance * maxDistance;
  let nearestIndex = -1;

  for (let direction = 0; direction < sketches.length; direction++) {
    const sketch = sketches[direction]!;
    const x0 = Math.round(centerX + spreadX * sketch[0]!.x);
    const y0 = Math.round(centerY + spreadY * sketch[0]!.y);
    const x1 = Math.round(centerX + spreadX * sketch[1]!.x);
    const y1 = Math.round(centerY + spreadY * sketch[1]!.y);
    const x2 = Math.round(centerX + spreadX * sketch[2]!.x);
    const y2 = Math.round(centerY + spreadY * sketch[2]!.y);

    for (let index = 0, offset = 0; index < strokeCount; index++, offset += SKETCH_LENGTH) {
      const dx0 = records[offset]! - x0;
      const dy0 = records[offset + 1]! - y0;
      const startSquare = dx0 * dx0 + dy0 * dy0;
      if (startSquare >= minSquareSum) continue;

      const dx1 = records[offset + 2]! - x1;
      const dy1 = records[offset + 3]! - y1;
      const dx2 = records[offset + 4]! - x2;
      const dy2 = records[offset + 5]! - y2;
      const squareSum = startSquare + dx1 * dx1 + dy1 * dy1 + dx2 * dx2 + dy2 * dy2;
      if (squareSum < minSquareSum && !excludedIndexes?.has(index)) {
        minSquareSum = squareSum;
        nearestIndex = index;
      }
    }
  }
  return { index: nearestIndex, distance: Math.sqrt(minSquareSum / unitSquareSum) };
}
