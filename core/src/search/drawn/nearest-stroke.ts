import type { Candidate } from "./candidates.ts";
import type { DrawnStroke } from "./drawing.ts";
import { POINTS_PER_STROKE, VALUES_PER_STROKE } from "./sketch.ts";
import { RECORD_LENGTH } from "./templates.ts";

/** A stroke with no counterpart costs this much, so that one slip cannot sink a candidate. */
const MAX_DISTANCE = 1;

export interface NearestStroke {
  /** -1 if no stroke is within MAX_DISTANCE. */
  index: number;
  /** Root-mean-square distance between corresponding points, relative to the frame's spread. */
  distance: number;
}

/** The matcher's inner loop, which runs some 50,000 times for one drawing. */
export function findNearestStroke(
  { template, strokeCount, frame }: Candidate,
  stroke: DrawnStroke,
  excludedIndexes?: ReadonlySet<number>,
): NearestStroke {
  const { records } = template;
  const { centerX, centerY, spreadX, spreadY } = frame;
  let nearestIndex = -1;
  let minSquareSum = POINTS_PER_STROKE * MAX_DISTANCE * MAX_DISTANCE;

  for (let direction = 0; direction < stroke.length; direction++) {
    const sketch = stroke[direction]!;
    for (let index = 0; index < strokeCount; index++) {
      const offset = index * RECORD_LENGTH;
      let squareSum = 0;
      for (let i = 0; i < VALUES_PER_STROKE && squareSum < minSquareSum; i += 2) {
        const dx = (records[offset + i]! - centerX) / spreadX - sketch[i]!;
        const dy = (records[offset + i + 1]! - centerY) / spreadY - sketch[i + 1]!;
        squareSum += dx * dx + dy * dy;
      }
      if (squareSum < minSquareSum && !excludedIndexes?.has(index)) {
        minSquareSum = squareSum;
        nearestIndex = index;
      }
    }
  }
  return { index: nearestIndex, distance: Math.sqrt(minSquareSum / POINTS_PER_STROKE) };
}
