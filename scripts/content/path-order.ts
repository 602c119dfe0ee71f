import { JLPT_LEVELS } from "../../core/src/catalogue/types.ts";
import { type Definition, type Definitions, getComponents } from "./definitions.ts";

const FREE_LEVEL = 5;
/** Added to a frequency rank, so that the very commonest kanji do not dominate a mean. */
const RANK_OFFSET = 20;

/** Returns `item` and everything that it is built from, each part before its user. */
export function listWithPrerequisites(item: Definition, definitions: Definitions): Definition[] {
  const visited = new Set<Definition>();
  const ordered: Definition[] = [];
  function visitItem(current: Definition): void {
    if (visited.has(current)) return;
    visited.add(current);
    getComponents(current, definitions).forEach(visitItem);
    ordered.push(current);
  }
  visitItem(item);
  return ordered;
}

/** Returns the N5 kanji and everything that they are built from. */
export function findFreeIds(definitions: Definitions): Set<string> {
  return new Set(
    [...definitions.values()]
      .filter((item) => item.jlptLevel === FREE_LEVEL)
      .flatMap((item) => listWithPrerequisites(item, definitions))
      .map((item) => item.id),
  );
}

/**
 * Orders the path: `openingIds`, then level by level. The next kanji is the one with the highest
 * mean frequency weight over itself and its untaught parts, which come directly before it.
 */
export function orderPath(
  definitions: Definitions,
  openingIds: readonly string[],
  frequencyRanks: ReadonlyMap<string, number>,
): Definition[] {
  const path = new Set(openingIds.flatMap((id) => definitions.get(id) ?? []));

  function createCandidate(items: readonly Definition[]) {
    const untaughtItems = items.filter((item) => !path.has(item));
    const totalWeight = untaughtItems.reduce(
      (sum, item) => sum + 1 / ((frequencyRanks.get(item.id) ?? Infinity) + RANK_OFFSET),
      0,
    );
    return { untaughtItems, meanWeight: totalWeight / untaughtItems.length };
  }

  for (const level of JLPT_LEVELS) {
    let candidates = [...definitions.values()]
      .filter((item) => item.jlptLevel === level && !path.has(item))
      .map((item) => createCandidate(listWithPrerequisites(item, definitions)));
    while (candidates.length > 0) {
      const best = candidates.reduce((a, b) => (b.meanWeight > a.meanWeight ? b : a));
      for (const item of best.untaughtItems) path.add(item);
      candidates = candidates
        .map((candidate) =>
          candidate.untaughtItems.some((item) => path.has(item))
            ? createCandidate(candidate.untaughtItems)
            : candidate,
        )
        .filter((candidate) => candidate.untaughtItems.length > 0);
    }
  }
  return [...path];
}
