import { addHostMatches, matchHosts } from "./match-parts.ts";
import { packIntegers } from "./packed-integers.ts";
import { ResultList } from "./result-list.ts";
import { getOwnValue, type SearchIndex } from "./search-index.ts";
import type { PartSelection } from "./types.ts";

/** Returns the items that show all of `partIds`, and the parts that could narrow them. */
export function selectParts(index: SearchIndex, partIds: readonly string[]): PartSelection {
  if (partIds.length === 0) return { results: [], combinablePartIds: new Set(index.pickerPartIds) };

  const partIndexes = partIds.map((id) => {
    const partIndex = getOwnValue(index.itemIndexesByCharacter, id);
    if (partIndex === undefined || !(partIndex in index.hostsByShape))
      throw new RangeError(`partIds has "${id}", which is not a part`);
    return partIndex;
  });
  const choices = partIndexes.map((partIndex) => ({ partIndexes: [partIndex], literalCount: 1 }));
  const matches = matchHosts(index, choices);

  const packedHosts = matches.map(({ hostIndex }) => packIntegers([hostIndex]));
  const combinableIds = index.pickerPartIds.filter((id) => {
    const partIndex = index.itemIndexesByCharacter[id]!;
    const count = 1 + partIndexes.filter((selectedIndex) => selectedIndex === partIndex).length;
    const shapeHosts = index.hostsByShape[partIndex]!;
    return packedHosts.some((host) => shapeHosts.includes(count === 1 ? host : host.repeat(count)));
  });

  const list = new ResultList(index);
  addHostMatches(list, index, matches);
  return { results: list.results, combinablePartIds: new Set(combinableIds) };
}
