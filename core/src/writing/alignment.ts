import type { Kanji } from "../catalogue/types.ts";
import { isAttemptComplete, type WritingExercise } from "./exercise.ts";
import { STROKE_BOX_SIZE, type Point } from "./point.ts";
import { getBounds, getVector, scalePoint, type Polyline } from "./polyline.ts";
import { flattenPath } from "./svg-path.ts";
import { fitHand } from "./unguided/hand.ts";

/** Half the width of a drawn stroke. */
const HINT_MARGIN = 2;

/** A model point `p` appears at `p * scale + offset`. */
interface Alignment {
  scale: number;
  offset: Point;
}

/** Where the expected stroke, or the whole model once it is written, lies among the learner's ink. */
export function getModelAlignment(exercise: WritingExercise): Alignment {
  const { kanji, hasGuide } = exercise;
  const { accepted, miss } = exercise.attempt;
  // A stroke that came too late is still the expected one, in the right place.
  const written = miss?.reason === "swapped" ? [...accepted, miss.points] : accepted;
  if (hasGuide || written.length === 0) return { scale: 1, offset: { x: 0, y: 0 } };
  if (isAttemptComplete(exercise)) return alignBounds(kanji, written);
  const { scale, predictStroke } = fitHand(kanji, written);
  const offset = scalePoint(predictStroke(accepted.length).centroidShift, scale);
  return fitToCanvas(kanji.strokes[accepted.length]!, { scale, offset });
}

/** Clamps `alignment` so that `path` stays on the canvas. A fit to few strokes can exceed it. */
function fitToCanvas(path: string, alignment: Alignment): Alignment {
  const { center, width, height } = getBounds(flattenPath(path));
  const maxScale = (STROKE_BOX_SIZE - 2 * HINT_MARGIN) / Math.max(width, height);
  const scale = Math.min(alignment.scale, maxScale);

  function getOffset(axis: keyof Point, length: number): number {
    const position = center[axis] * alignment.scale + alignment.offset[axis];
    const inset = HINT_MARGIN + (length * scale) / 2;
    return Math.min(Math.max(position, inset), STROKE_BOX_SIZE - inset) - center[axis] * scale;
  }
  return { scale, offset: { x: getOffset("x", width), y: getOffset("y", height) } };
}

/** Moves and resizes a finished drawing of `kanji` to where its model lies. */
export function fitToModel(kanji: Kanji, strokes: readonly Polyline[]): Polyline[] {
  const { scale, offset } = alignBounds(kanji, strokes);
  return strokes.map((stroke) =>
    stroke.map((point) => scalePoint(getVector(offset, point), 1 / scale)),
  );
}

function alignBounds(kanji: Kanji, strokes: readonly Polyline[]): Alignment {
  const model = getBounds(kanji.strokes.flatMap(flattenPath));
  const drawn = getBounds(strokes.flat());
  const scale = Math.hypot(drawn.width, drawn.height) / Math.hypot(model.width, model.height);
  return { scale, offset: getVector(scalePoint(model.center, scale), drawn.center) };
}
