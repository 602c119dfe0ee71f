import type { Polyline } from "../../writing/polyline.ts";
import { type Candidate, createCandidate } from "./candidates.ts";
import { splitAtCorners, splitTrajectory } from "./corners.ts";
import { type Drawing, type InputStroke, normalizeDrawing } from "./drawing.ts";
import { pairStrokes } from "./match-cost.ts";
import { selectShortlist } from "./shortlist.ts";
import type { Template } from "./templates.ts";

/** A curve may be one line in the drawing and two in the template, or the reverse. */
const LINE_COUNT_TOLERANCES = { lines: 2, trajectory: 4 };

/** In the unit of a match's cost. */
const COSTS = {
  /** A drawn line that only leads from one stroke to the next. */
  ligature: 0.35,
  omittedLine: 0.5,
  /** Lets a kanji that matches stroke for stroke win a tie. */
  split: 0.04,
};
/** A line inside a stroke is a ligature if no free line of the template is this near. */
const MAX_INNER_LINE_DISTANCE = 0.55;

const isInner = (line: Pick<InputStroke, "maxDistance">) => line.maxDistance < 1;

function getLineMatchCost(candidate: Candidate, { strokes: lines }: Drawing): number {
  const distances = pairStrokes(candidate, lines);
  const costs = lines.map(
    (line, index) => distances[index] ?? (isInner(line) ? COSTS.ligature : 1),
  );
  const pairedCount = distances.filter((distance) => distance !== undefined).length;
  const omissionCost = COSTS.omittedLine * (candidate.strokeCount - pairedCount);
  return costs.reduce((sum, cost) => sum + cost, omissionCost) / lines.length + candidate.penalty;
}

function rankTemplates(templates: readonly Template[], lines: InputStroke[], tolerance: number) {
  const drawing = normalizeDrawing(lines);
  if (!drawing) return [];
  const minCount = lines.length - lines.filter(isInner).length - tolerance;
  const candidates = templates
    .filter(({ strokeCount }) => strokeCount >= minCount && strokeCount <= lines.length + tolerance)
    .map((template) => createCandidate(template, template.strokeCount, drawing, COSTS.split));
  return selectShortlist(candidates, drawing.strokes).map((candidate) => ({
    id: candidate.template.id,
    cost: getLineMatchCost(candidate, drawing),
  }));
}

/** Splits the strokes at their corners, so that a box may be one loop, or two Ls, in any order. */
export function matchLines(templates: readonly Template[], strokes: readonly Polyline[]) {
  const lines = splitAtCorners(strokes).flatMap((pieces) =>
    pieces.map((points, index) => {
      const isEnd = index === 0 || index === pieces.length - 1;
      return { points, maxDistance: isEnd ? 1 : MAX_INNER_LINE_DISTANCE };
    }),
  );
  return rankTemplates(templates, lines, LINE_COUNT_TOLERANCES.lines);
}

/** Joins all the strokes, so that it does not matter which of them the writer joined. */
export function matchTrajectory(templates: readonly Template[], strokes: readonly Polyline[]) {
  const lines = splitTrajectory(strokes).map((points) => ({ points, maxDistance: 1 }));
  return rankTemplates(templates, lines, LINE_COUNT_TOLERANCES.trajectory);
}
