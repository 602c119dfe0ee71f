import kanjidic from "kanji";

import type { Kanji } from "../../core/src/catalogue/types.ts";
import { KANA } from "../../core/src/search/match-terms.ts";

/** Forms from names and older print that Kanjium lacks. Each group starts with the jōyō form. */
const NAME_FORMS =
  "高髙 崎﨑 吉𠮷 浜濵 清淸 青靑 歳歲 内內 説說 絶絕 姫姬 呉吳 娯娛 悦悅 税稅 鋭銳 閲閱 脱脫 尚尙 強强 柳栁 桑桒 隆隆 間閒 教敎 飲飮 即卽 既旣 産產 顔顏 毎每 併倂 郎郞 郷鄕 鎮鎭 温溫 告吿 舎舍";

/** The CJK Radicals Supplement and CJK Strokes blocks, which NFKC does not fold. */
const RADICAL_FORMS =
  "亻⺅ 刂⺉ 卜⺊ 㔾⺋ ⺌⺍ 忄⺖ ⺗㣺心 扌⺘ 攵⺙ 日⺜ 月⺝⺼ 歹⺞ 氵⺡ 氺⺢ 灬⺣ 爫⺤⺥爪 丬⺦ 牜⺧牛 犭⺨ 王⺩ 罒⺫⺲ 礻⺭ ⺮𥫗竹 糸⺯糹 ⺷⺶羊 耂⺹ ⺻肀聿 艹⺾⺿⻀ 衤⻂ 覀⻃西 西⻄ ⻊𧾷足 辶⻌⻍⻎ 阝⻏⻖ 長⻑镸 ⻗雨 青⻘ 飠⻞⻟𩙿食 言訁 金釒 彐⺕ 乚⺃ 丿㇒㇓ 丨㇑ 丶㇔ 亅㇚ 一㇐";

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
