import { JLPT_LEVELS, type Word } from "../../core/src/catalogue/types.ts";
import { type Definition, type Definitions, getComponents } from "./definitions.ts";

const FREE_LEVEL = 5;
/** Added to a frequency rank, so that the very commonest kanji do not dominate a mean. */
const FREQUENCY_RANK_OFFSET = 20;
/** Added to an everyday rank, so that everyday kanji follow the ones that fill most text. */
const EVERYDAY_RANK_OFFSET = 300;

/** One-based ranks of kanji. */
interface KanjiRanks {
  /** By frequency in newspapers. */
  frequency: ReadonlyMap<string, number>;
  /** By the usefulness of each kanji's most useful word. */
  everyday: ReadonlyMap<string, number>;
}

/** Ranks kanji by their first occurrence in `words`, which are in rank order. */
export function rankKanjiByWords(words: readonly Word[]): Map<string, number> {
  const ids = new Set(words.flatMap((word) => word.kanjiIds));
  return new Map(Array.from(ids, (id, index) => [id, index + 1]));
}

function getWeight(rank: number | undefined, offset: number): number {
  return rank === undefined ? 0 : 1 / (rank + offset);
}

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
 * weight, directly after its untaught parts. Its weight is the mean frequency weight over itself and
 * those parts, or its own everyday weight if that is higher.
 */
export function orderPath(
  definitions: Definitions,
  openingIds: readonly string[],
  ranks: KanjiRanks,
): Definition[] {
  const path = new Set(openingIds.flatMap((id) => definitions.get(id) ?? []));

  function createCandidate(kanji: Definition) {
    const untaughtItems = listWithPrerequisites(kanji, definitions).filter(
      (item) => !path.has(item),
    );
    const frequencyWeight = untaughtItems.reduce(
      (sum, item) => sum + getWeight(ranks.frequency.get(item.id), FREQUENCY_RANK_OFFSET),
      0,
    );
    const everydayWeight = getWeight(ranks.everyday.get(kanji.id), EVERYDAY_RANK_OFFSET);
    const weight = Math.max(frequencyWeight / untaughtItems.length, everydayWeight);
    return { kanji, untaughtItems, weight };
  }

  for (const level of JLPT_LEVELS) {
    let candidates = [...definitions.values()]
      .filter((item) => item.jlptLevel === level && !path.has(item))
      .map(createCandidate);
    while (candidates.length > 0) {
      const best = candidates.reduce((a, b) => (b.weight > a.weight ? b : a));
      for (const item of best.untaughtItems) path.add(item);
      candidates = candidates
        .filter((candidate) => !path.has(candidate.kanji))
        .map((candidate) =>
          candidate.untaughtItems.some((item) => path.has(item))
            ? createCandidate(candidate.kanji)
            : candidate,
        );
    }
  }
  return [...path];
}
