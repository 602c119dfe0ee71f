import { compareForms, getDamping, getPenalty } from "../comparison.ts";
import type { Match } from "../judge.ts";
import type { StrokeProfile } from "../stroke-profile.ts";
import { compareDirections } from "./directions.ts";

export const FORM_LIMITS = {
  detour: 0.36,
  shape: 0.42,
  minSize: -0.85,
  maxSize: 0.8,
  rotation: 0.6,
};

/** The cost leaves out size and position, which depend on the learner's frame. */
export function matchFreeForm(drawn: StrokeProfile, reference: StrokeProfile): Match {
  const shape = compareDirections(drawn, reference) * getDamping(drawn, reference);
  const form = { ...compareForms(drawn, reference), shape };
  // Here and in the matchers, weights and margins are fitted to handwriting: see docs/writing.md.
  const cost =
    1.1 * getPenalty(form.rotation, 0.3) +
    4.8 * getPenalty(form.shape, 0.25) +
    4.5 * getPenalty(form.detour, 0.2);
  return { form, cost };
}
