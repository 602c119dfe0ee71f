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

/** Lists each template as a finished drawing, as one still in progress, or both. */
export function listCandidates(templates: readonly Template[], drawing: Drawing): Candidate[] {
  const drawnCount = drawing.strokes.length;
  const drawnAspectRatio = drawing.frame.spreadX / drawing.frame.spreadY;
  const maxOmittedCount = Math.min(
    MAX_OMITTED_STROKE_COUNT,
    drawnCount / MIN_DRAWN_PER_OMITTED_STROKE,
  );
  const candidates: Candidate[] = [];

  function addCandidate(template: Template, strokeCount: number, penalty: number): void {
    const frame = readFrame(template, strokeCount);
    const stretch = Math.abs(Math.log(frame.spreadX / frame.spreadY / drawnAspectRatio));
    candidates.push({
      template,
      strokeCount,
      frame,
      penalty: penalty + PENALTIES.aspectRatio * stretch,
    });
  }

  templates.forEach((template, index) => {
    const missingCount = template.strokeCount - drawnCount;
    if (missingCount < -MAX_EXTRA_STROKE_COUNT) return;
    const itemPenalty =
      (PENALTIES.rarity * index) / templates.length + (template.isRadical ? PENALTIES.radical : 0);
    if (missingCount <= maxOmittedCount) {
      const penalty = (PENALTIES.omittedStroke * Math.max(0, missingCount)) / drawnCount;
      addCandidate(template, template.strokeCount, itemPenalty + penalty);
    }
    if (missingCount > 0) {
      const penalty = PENALTIES.unfinished + PENALTIES.remainingStroke * missingCount;
      addCandidate(template, drawnCount, itemPenalty + penalty);
    }
  });
  return candidates;
}
