import type { Drawing } from "./drawing.ts";
import type { Frame } from "./sketch.ts";
import { readFrame, type Template } from "./templates.ts";

const MAX_EXTRA_STROKE_COUNT = 2;
const MAX_OMITTED_STROKE_COUNT = 2;
/** With fewer strokes drawn, any longer item would match by omitting the right ones. */
const MIN_DRAWN_PER_OMITTED_STROKE = 2;

/** In the unit of a match's cost: mean distance between points, relative to the frame's spread. */
const PENALTIES = {
  omittedStroke: 0.3,
  unfinished: 0.14,
  remainingStroke: 0.002,
  aspectRatio: 0.1,
  radical: 0.08,
  /** For the last item of the path; earlier, more common items get less. */
  rarity: 0.02,
};

/** The hypothesis that the drawing shows the first `strokeCount` strokes of a template. */
export interface Candidate {
  template: Template;
  strokeCount: number;
  frame: Frame;
  /** How unlikely that is before any stroke is compared. */
  penalty: number;
}

/** Adds to `penalty` for a rare item, and for one whose shape is not that of `drawing`. */
export function createCandidate(
  template: Template,
  strokeCount: number,
  { frame: drawnFrame }: Drawing,
  penalty: number,
): Candidate {
  const frame = readFrame(template, strokeCount);
  const stretch = (frame.spreadX * drawnFrame.spreadY) / (frame.spreadY * drawnFrame.spreadX);
  const shapePenalty = PENALTIES.aspectRatio * Math.abs(Math.log(stretch));
  const itemPenalty =
    PENALTIES.rarity * template.rarity + (template.isRadical ? PENALTIES.radical : 0);
  return { template, strokeCount, frame, penalty: penalty + shapePenalty + itemPenalty };
}

/** Lists each template as a finished drawing, as one still in progress, or both. */
export function listCandidates(templates: readonly Template[], drawing: Drawing): Candidate[] {
  const drawnCount = drawing.strokes.length;
  const maxOmittedCount = Math.min(
    MAX_OMITTED_STROKE_COUNT,
    drawnCount / MIN_DRAWN_PER_OMITTED_STROKE,
  );
  const candidates: Candidate[] = [];
  const addCandidate = (template: Template, strokeCount: number, penalty: number) =>
    candidates.push(createCandidate(template, strokeCount, drawing, penalty));

  templates.forEach((template) => {
    const missingCount = template.strokeCount - drawnCount;
    if (missingCount < -MAX_EXTRA_STROKE_COUNT) return;
    if (missingCount <= maxOmittedCount) {
      const penalty = (PENALTIES.omittedStroke * Math.max(0, missingCount)) / drawnCount;
      addCandidate(template, template.strokeCount, penalty);
    }
    if (missingCount > 0) {
      const penalty = PENALTIES.unfinished + PENALTIES.remainingStroke * missingCount;
      addCandidate(template, drawnCount, penalty);
    }
  });
  return candidates;
}
