import { getPartName } from "../../core/src/catalogue/names.ts";
import type { Kanji } from "../../core/src/catalogue/types.ts";
import { rankHosts } from "../../core/src/search/match-parts.ts";
import { normalizeText } from "../../core/src/search/normalize.ts";
import { packIntegers } from "../../core/src/search/packed-integers.ts";
import { createPartTreeLookup } from "../../core/src/search/part-tree.ts";
import type { IndexData, PartGroup } from "../../core/src/search/search-index.ts";
import { groupByKeys } from "../content/group-by.ts";
import { listRadicalNames } from "./radical-names.ts";

/** A katakana, then the parts that learners type it for, beyond the components' aliases. */
const KATAKANA_SHAPES = "エ工 オ才扌 カ力 ク勹 タ夕 チ千 ツ⺌ ニ二 ヌ又 ネ衤 ハ八 ホ木 ロ口囗";

/** Parts that look the same inside a kanji. */
const SIMILAR_PARTS = "口囗 土士 月肉 王玉 礻衤 夂攵 ⻖⻏ ⺌⺍ 匕七";

/** A divisible part with fewer hosts is left out of the picker: its own parts find them. */
const MIN_PICKER_HOST_COUNT = 8;

type PartIndex = Pick<IndexData, "partGroups" | "partGroupIndexesByName" | "pickerPartIds">;

function findShapeGroups(table: string, id: string): string[][] {
  return table
    .split(" ")
    .map((group) => [...group])
    .filter((group) => group.includes(id));
}

function haveSameBaseForm(a: Kanji, b: Kanji): boolean {
  return (a.formOfId ?? a.id) === (b.formOfId ?? b.id);
}

/** Maps each character and name that stands for a part to the indexes of those parts. */
function mapPartNames(items: readonly Kanji[], itemIndexesByCharacter: Record<string, number>) {
  const characters = groupByKeys(Object.entries(itemIndexesByCharacter), ([, index]) => [
    items[index]!.id,
  ]);
  const byOtherMeaning = groupByKeys(items.keys(), (index) =>
    items[index]!.meanings.map(normalizeText),
  );
  const byOwnName = groupByKeys(items.keys(), (index) => {
    const item = items[index]!;
    return [
      ...(characters.get(item.id) ?? []).map(([character]) => character),
      ...findShapeGroups(KATAKANA_SHAPES, item.id).flatMap((group) => group.slice(0, 1)),
      ...[item.keyword, getPartName(item), ...item.aliases].map(normalizeText),
      ...listRadicalNames(item.id),
    ];
  });
  return { byOwnName, byOtherMeaning };
}

export function buildPartIndex(
  items: readonly Kanji[],
  itemIndexesByCharacter: Record<string, number>,
): PartIndex {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  const getPartTree = createPartTreeLookup(
    itemsById,
    [...itemsById.keys()],
    itemIndexesByCharacter,
  );
  const hostsById = groupByKeys(items.keys(), (hostIndex) =>
    getPartTree(hostIndex)
      .partIndexes.slice(1)
      .map((partIndex) => items[partIndex]!.id),
  );
  const getHosts = (partIndex: number) => hostsById.get(items[partIndex]!.id) ?? [];
  const allPartIndexes = [...items.keys()].filter((index) => getHosts(index).length > 0);

  /** For each item, the parts that it stands for: itself, its other forms and its look-alikes. */
  const substitutes = items.map((item) => {
    const similarIds = findShapeGroups(SIMILAR_PARTS, item.id).flat();
    return allPartIndexes.filter(
      (index) => haveSameBaseForm(item, items[index]!) || similarIds.includes(items[index]!.id),
    );
  });

  function buildGroup(literalIndexes: readonly number[]): PartGroup {
    const partIndexes = [
      ...new Set([...literalIndexes, ...literalIndexes.flatMap((index) => substitutes[index]!)]),
    ];
    const choice = { partIndexes, literalCount: literalIndexes.length };
    const matches = rankHosts(getPartTree, [...new Set(partIndexes.flatMap(getHosts))], [choice])
      .filter((match) => match.hostIndex !== match.partIndexes[0])
      // Someone who types 氵 alone expects its own hosts before any host of 水.
      .sort((a, b) => a.substitutionCount - b.substitutionCount);
    return {
      ...choice,
      hosts: packIntegers(matches.map((match) => match.hostIndex)),
      hostParts: packIntegers(matches.flatMap((match) => match.partIndexes)),
    };
  }

  // A part's own name overrides the same word among another part's meanings.
  const { byOwnName, byOtherMeaning } = mapPartNames(items, itemIndexesByCharacter);
  const partsByName = new Map(
    [...byOtherMeaning, ...byOwnName]
      .map(
        ([name, indexes]) =>
          [name, indexes.filter((index) => substitutes[index]!.length > 0)] as const,
      )
      .filter(([name, indexes]) => name !== "" && indexes.length > 0),
  );
  const synonymLists = [...groupByKeys(partsByName, ([, indexes]) => [indexes.join()]).values()];

  return {
    partGroups: synonymLists.map((synonyms) => buildGroup(synonyms[0]![1])),
    partGroupIndexesByName: Object.fromEntries(
      synonymLists.flatMap((synonyms, groupIndex) =>
        synonyms.map(([name]) => [name, groupIndex] as const),
      ),
    ),
    pickerPartIds: allPartIndexes
      .map((index) => ({ ...items[index]!, hostCount: getHosts(index).length }))
      .filter((part) => part.parts.length === 0 || part.hostCount >= MIN_PICKER_HOST_COUNT)
      .sort((a, b) => a.strokeCount - b.strokeCount || b.hostCount - a.hostCount)
      .map((part) => part.id),
  };
}
