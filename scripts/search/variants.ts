import type { Kanji } from "../../core/src/catalogue/types.ts";
import { KANA } from "../../core/src/search/normalize.ts";
import type { SearchRow } from "./files.ts";

/** Radical and stroke characters that NFKC does not fold, beyond the components' aliases. */
const RADICAL_FORMS =
  "日⺜ 月⺝⺼ 歹⺞ 牛牜 王⺩ 糸⺯糹 ⺶⺷ 西⻄ ⻌⻎ 長⻑镸 雨⻗ 青⻘ 言訁 金釒 民⺠ 母⺟ 鬼⻤ 麦⻨ 黄⻩ 斉⻫ 歯⻭ 竜⻯ 亀⻲ 丿㇒㇓ 丨㇑ 丶㇔ 一㇐";

/** No dictionary that we read links this name form, which the Yoshinoya sign made familiar. */
const UNLISTED_VARIANTS = "吉𠮷";

/** Components that are also written on their own, for a jōyō kanji. */
const VARIANT_COMPONENTS = { 龍: "竜", 丗: "世", 卆: "卒" };

/** Maps each item's character, and each variant that is not an item itself, to the item's index. */
export function mapCharacters(
  items: readonly Kanji[],
  variantRows: readonly SearchRow<"variants">[],
): Record<string, number> {
  const itemIndexesById = new Map(items.map((item, index) => [item.id, index]));
  const groups = [
    // A katakana alias only resembles its part: the イ of タイ語 is not 亻.
    ...items.map((item) => [item.id, ...item.aliases.filter((alias) => !KANA.test(alias))]),
    ...`${RADICAL_FORMS} ${UNLISTED_VARIANTS}`.split(" ").map((group) => [...group]),
    ...variantRows.map((row) => [row.kanji, row.variant]),
  ];
  const itemIndexes = new Map(itemIndexesById);
  for (const group of groups) {
    const [itemIndex] = group.flatMap((character) => itemIndexesById.get(character) ?? []);
    if (itemIndex === undefined) continue;
    for (const variant of group.map((character) => character.normalize("NFKC"))) {
      if (/^[^ -ž]$/u.test(variant) && !itemIndexes.has(variant))
        itemIndexes.set(variant, itemIndex);
    }
  }
  return Object.fromEntries(itemIndexes);
}

export function mapVariantComponents(items: readonly Kanji[]): Record<string, number> {
  return Object.fromEntries(
    Object.entries(VARIANT_COMPONENTS).map(([componentId, standardId]) => [
      componentId,
      items.findIndex((item) => item.id === standardId),
    ]),
  );
}

/** Pairs each variant of a jōyō kanji with that kanji's id. */
export function listKanjiVariants(
  items: readonly Kanji[],
  variantRows: readonly SearchRow<"variants">[],
): [variant: string, kanjiId: string][] {
  const itemIndexes = { ...mapCharacters(items, variantRows), ...mapVariantComponents(items) };
  return Object.entries(itemIndexes).flatMap(([character, index]) => {
    const item = items[index];
    return item && !item.isRadical && item.id !== character ? [[character, item.id]] : [];
  });
}
