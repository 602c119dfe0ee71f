import type { CatalogueIndex } from "../../catalogue/types.ts";
import type { Polyline } from "../../writing/polyline.ts";
import { listCandidates } from "./candidates.ts";
import { normalizeDrawing } from "./drawing.ts";
import { getMatchCost } from "./match-cost.ts";
import { matchLines, matchTrajectory } from "./match-lines.ts";
import { selectShortlist } from "./shortlist.ts";
import { joinSplitCorners } from "./split-corners.ts";
import { decodeTemplates, type Template, type TemplateSets } from "./templates.ts";

const MAX_RESULT_COUNT = 30;
/** After such a stroke-for-stroke match, the slower comparisons would change nothing. */
const CONCLUSIVE_MATCH = { minStrokeCount: 5, maxCost: 0.25 };

/** Returns the likeliest items first, for strokes in any order, at any size and position. */
type DrawnMatcher = (strokes: readonly Polyline[]) => { id: string }[];

/** Loads the templates that the content build made for `catalogue`. The first match decodes them. */
export async function loadDrawnMatcher(catalogue: CatalogueIndex): Promise<DrawnMatcher> {
  const { default: encodedTemplates } = await import("../../../data/drawn-templates.js");
  const decodedSets: Partial<TemplateSets<Template[]>> = {};
  const getTemplates = (name: keyof typeof decodedSets) =>
    (decodedSets[name] ??= decodeTemplates(encodedTemplates[name], catalogue.items));

  return (strokes) => {
    const asDrawn = strokes.filter((points) => points.length > 0);
    if (asDrawn.length === 0) return [];

    const matches = matchTemplates(getTemplates("strokes"), asDrawn);
    const joined = joinSplitCorners(asDrawn);
    if (joined.length < asDrawn.length)
      matches.push(...matchTemplates(getTemplates("strokes"), joined));
    const isConclusive =
      asDrawn.length >= CONCLUSIVE_MATCH.minStrokeCount &&
      matches.some(({ cost }) => cost < CONCLUSIVE_MATCH.maxCost);
    if (!isConclusive) {
      matches.push(...matchLines(getTemplates("lines"), asDrawn));
      matches.push(...matchTrajectory(getTemplates("trajectories"), asDrawn));
    }
    const rankedIds = matches.sort((a, b) => a.cost - b.cost).map(({ id }) => id);
    return [...new Set(rankedIds)].slice(0, MAX_RESULT_COUNT).map((id) => ({ id }));
  };
}

function matchTemplates(templates: readonly Template[], strokes: readonly Polyline[]) {
  const drawing = normalizeDrawing(strokes.map((points) => ({ points, maxDistance: 1 })));
  if (!drawing) return [];
  return selectShortlist(listCandidates(templates, drawing), drawing.strokes).map((candidate) => ({
    id: candidate.template.id,
    cost: getMatchCost(candidate, drawing.strokes),
  }));
}
