import { toRomaji } from "wanakana";

/** Each entry is a part, then one of its traditional Japanese names. */
const RADICAL_NAMES = `
  亻にんべん 𠆢ひとやね 儿ひとあし 彳ぎょうにんべん 氵さんずい 冫にすい 氺したみず 扌てへん
  忄りっしんべん ⺗したごころ ⺨けものへん 刂りっとう 灬れっか 灬れんが 艹くさかんむり
  宀うかんむり 冖わかんむり 亠なべぶた ⺮たけかんむり 雨あめかんむり 穴あなかんむり
  耂おいかんむり 虍とらかんむり 癶はつがしら 罒あみがしら ⻌しんにょう ⻌しんにゅう 廴えんにょう
  走そうにょう 广まだれ 厂がんだれ 疒やまいだれ 尸しかばね 囗くにがまえ 門もんがまえ
  勹つつみがまえ 匚はこがまえ ⻖こざとへん ⻏おおざと 頁おおがい 隹ふるとり 攵のぶん 殳るまた
  彡さんづくり 卩ふしづくり 礻しめすへん 衤ころもへん 禾のぎへん 飠しょくへん 言ごんべん 木きへん
  糸いとへん 金かねへん 女おんなへん 口くちへん 土つちへん 日ひへん 火ひへん 月にくづき 月つきへん
  王おうへん 目めへん 石いしへん 米こめへん 虫むしへん 貝かいへん ⻊あしへん 車くるまへん
  馬うまへん 魚うおへん 弓ゆみへん 山やまへん 牛うしへん 酉とりへん 舟ふねへん
`
  .trim()
  .split(/\s+/);

/** What textbooks and dictionaries call a radical, where our own name for it differs. */
const ENGLISH_NAMES = `
  言speech 言words ⻌walk ⻌movement 糸silk 金metal 禾grain 貝money 衤clothes 衤clothing 礻spirit
  礻altar 疒sickness 疒illness 囗enclosure 囗box ⻖mound ⻖hill ⻏city ⻏village 彳step 亠lid 厂cliff
  尸corpse 尸flag 攵strike 頁head 隹bird 罒net 月flesh 月meat ⺨animal ⺨beast 飠food 刂sword
  艹plant 艹flower 宀roof 冖crown 冖cover 田field 亻man 亻human 力strength 日day 子kid
`
  .trim()
  .split(/\s+/);

function findNames(entries: readonly string[], id: string): string[] {
  return entries.filter((entry) => entry.startsWith(id)).map((entry) => entry.slice(id.length));
}

/** Returns the customary names of the part `id`: in hiragana, in romaji and in English. */
export function listRadicalNames(id: string): string[] {
  const names = findNames(RADICAL_NAMES, id);
  return [...names, ...names.map((name) => toRomaji(name)), ...findNames(ENGLISH_NAMES, id)];
}
