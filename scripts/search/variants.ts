import kanjidic from "kanji";

import type { Kanji } from "../../core/src/catalogue/types.ts";
import { KANA } from "../../core/src/search/match-terms.ts";

/** Forms from names and older print that Kanjium lacks. Each group starts with the jōyō form. */
const NAME_FORMS =
  "高髙 崎﨑 吉𠮷 浜濵 清淸 青靑 歳歲 内內 説說 絶絕 姫姬 呉吳 娯娛 悦悅 税稅 鋭銳 閲閱 脱脫 尚尙 強强 柳栁 桑桒 隆隆 間閒 教敎 飲飮 即卽 既旣 産產 顔顏 毎每 併倂 郎郞 郷鄕 鎮鎭 温溫 告吿 舎舍";

/** Radical and stroke characters that NFKC does not fold, beyond the components' aliases. */
const RADICAL_FORMS =
  "日⺜ 月⺝⺼ 歹⺞ 牛牜 王⺩ 糸⺯糹 ⺶⺷ 西⻄ ⻌⻎ 長⻑镸 雨⻗ 青⻘ 言訁 金釒 民⺠ 母⺟ 鬼⻤ 麦⻨ 黄⻩ 斉⻫ 歯⻭ 竜⻯ 亀⻲ 丿㇒㇓ 丨㇑ 丶㇔ 一㇐";

/** Components that are also written on their own, for a jōyō kanji. */
const VARIANT_COMPONENTS = { 龍: "竜", 丗: "世", 卆: "卒" };

/** Maps each item's character, and each variant that is not an item itself, to the item's index. */
export function mapCharacters(items: readonly Kanji[]): Record<string, number> {
  const itemIndexesById = new Map(items.map((item, index) => [item.id, index]));
  const groups = [
    // A katakana alias only resembles its part: the イ of タイ語 is not 亻.
    ...items.map((item) => [item.id, ...item.aliases.filter((alias) => !KANA.test(alias))]),
    ...`${NAME_FORMS} ${RADICAL_FORMS}`.split(" ").map((group) => [...group]),
    ...Object.entries(kanjidic.related.variants()).map(([id, variants]) => [id, ...variants]),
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
