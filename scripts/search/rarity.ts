import type { KanjiSummary } from "../../core/src/catalogue/types.ts";
import { MATCH_COSTS } from "../../core/src/search/costs.ts";
import { readFrequencyRanks } from "../content/sources/kanjidic.ts";

/** From 0 for the commonest kanji or word to 1 for the rarest. */
export type WithRarity<Value> = Value & { rarity: number };

/** Newspaper frequency alone would put 猫 and 犬, which learners meet early, near the end. */
const LEVEL_WEIGHT = 0.4;

/** The square root spreads out the top ranks, where differences in frequency are largest. */
export function getRankRarity(rank: number, rankCount: number): number {
  return Math.sqrt(Math.min(1, rank / rankCount));
}

/** Returns `items` from commonest to rarest. Components come last. */
export function sortByRarity<Item extends KanjiSummary>(
  items: readonly Item[],
): WithRarity<Item>[] {
  const ranks = readFrequencyRanks();

  function getRarity({ id, jlptLevel }: Item): number {
    if (jlptLevel === null) return 1;
    const frequencyRarity = getRankRarity(ranks.get(id) ?? ranks.size, ranks.size);
    return (1 - LEVEL_WEIGHT) * frequencyRarity + (LEVEL_WEIGHT * (5 - jlptLevel)) / 4;
  }

  return items
    .map((item) => ({ ...item, rarity: getRarity(item) }))
    .sort((a, b) => a.rarity - b.rarity);
}

export function getCost(matchType: keyof typeof MATCH_COSTS, rarity: number): number {
  const { base, rarityRange } = MATCH_COSTS[matchType];
  return base + rarityRange * rarity;
}
