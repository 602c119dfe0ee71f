import { addHostMatches, getPartGroup, intersectHosts, rankHosts } from "./match-parts.ts";
import { assignNodes } from "./part-tree.ts";
import { ResultList } from "./result-list.ts";
import { getOwnValue, type PartChoice, type SearchIndex } from "./search-index.ts";
import type { PartSelection } from "./types.ts";

function createExactChoice(partIndex: number): PartChoice {
  return { partIndexes: [partIndex], literalCount: 1 };
}

/** Returns the items that contain all of `partIds`, and the parts that could narrow them. */
export function selectParts(index: SearchIndex, partIds: readonly string[]): PartSelection {
  if (partIds.length === 0) return { results: [], combinablePartIds: new Set(index.pickerPartIds) };

  const parts = partIds.map((id) => {
    const partIndex = getOwnValue(index.itemIndexesByCharacter, id);
    const group = getPartGroup(index, id);
    if (partIndex === undefined || !group)
      throw new RangeError(`partIds has "${id}", which is not a part`);
    return { partIndex, group };
  });
  const partIndexes = parts.map((part) => part.partIndex);
  const choices = partIndexes.map(createExactChoice);
  const candidates = new Set([...partIndexes, ...intersectHosts(parts.map((part) => part.group))]);
  const matches = rankHosts(index.getPartTree, [...candidates], choices);

  const combinablePartIds = new Set<string>();
  for (const { hostIndex } of matches) {
    const tree = index.getPartTree(hostIndex);
    for (const partIndex of tree.partIndexes) {
      const id = index.itemIds[partIndex]!;
      if (combinablePartIds.has(id)) continue;
      if (assignNodes(tree, [...choices, createExactChoice(partIndex)])) combinablePartIds.add(id);
    }
  }

  const list = new ResultList(index);
  addHostMatches(list, index, matches);
  return { results: list.results, combinablePartIds };
}
