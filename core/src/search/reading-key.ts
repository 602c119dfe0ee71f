/**
 * A reading key is the one spelling that kana and every romaji system reduce to. It is Kunrei
 * romaji with three changes, so that the key of a half-typed reading is a prefix of the full key:
 *
 * - し, ち and じ are syi, tyi and zyi, so "sh", "ch" and "j" each have a single key.
 * - ん is n'. A final n stays bare, because it may also be the start of な, に, ぬ, ね or の.
 * - っ is an underscore, not a doubled consonant.
 *
 * おお and おう sound the same, and both are ou.
 */

import { combinePatterns } from "./combine-patterns.ts";

const VOWELS = "aiueo";

/** Each row is in the order of VOWELS. A space is a syllable that does not exist. */
const HIRAGANA_ROWS = {
  "": "あいうえお",
  k: "かきくけこ",
  g: "がぎぐげご",
  s: "さしすせそ",
  z: "ざじずぜぞ",
  t: "たちつてと",
  d: "だぢづでど",
  n: "なにぬねの",
  h: "はひふへほ",
  b: "ばびぶべぼ",
  p: "ぱぴぷぺぽ",
  m: "まみむめも",
  y: "や ゆ よ",
  r: "らりるれろ",
  w: "わゐ ゑを",
  x: "ぁぃぅぇぉ",
  Y: "ゃ ゅ ょ",
};

const OTHER_CHARACTERS = {
  syi: "しシ",
  tyi: "ちチ",
  zyi: "じジぢヂ",
  "n'": "んン",
  _: "っッ",
  aa: "āâ",
  ii: "īî",
  uu: "ūû",
  ei: "ēê",
  ou: "ōô",
};

const KATAKANA_OFFSET = "ア".charCodeAt(0) - "あ".charCodeAt(0);

const ROMAJI_BY_CHARACTER = new Map<string, string>();
for (const [consonant, row] of Object.entries(HIRAGANA_ROWS)) {
  [...row].forEach((hiragana, column) => {
    if (hiragana === " ") return;
    const katakana = String.fromCharCode(hiragana.charCodeAt(0) + KATAKANA_OFFSET);
    const romaji = consonant + VOWELS.charAt(column);
    ROMAJI_BY_CHARACTER.set(hiragana, romaji).set(katakana, romaji);
  });
}
for (const [romaji, characters] of Object.entries(OTHER_CHARACTERS)) {
  for (const character of characters) ROMAJI_BY_CHARACTER.set(character, romaji);
}

/** The keys of KEY_SPELLINGS. One followed by `$` is a syllable whose vowel is not typed yet. */
const OTHER_SPELLING = /sh|si|ti|tsu|ts$|zi|cch|ch|cy|cc$|c$|jy|j|di|du|dy|dzu|dz$|fu|f$/;

// prettier-ignore
const KEY_SPELLINGS: Record<string, string> = {
  sh: "sy", si: "syi",
  c: "ty", ch: "ty", cy: "ty", cc: "tty", cch: "tty", ti: "tyi",
  j: "zy", jy: "zy", dy: "zy", zi: "zyi", di: "zyi",
  ts: "tu", tsu: "tu",
  du: "zu", dz: "zu", dzu: "zu",
  f: "hu", fu: "hu",
};

const PLAIN_SYLLABLE = combinePatterns([
  /[kgnhbpmrwy][aiueo]/,
  /[stz][aueo]/,
  /d[aeo]/,
  /[aiue_]/, // A bare o may be the second half of a long vowel.
  /[kgsztnhbpmr]y[aiuo]/,
  /n'/,
]);
/** Romaji that no replacement would change: any first vowel, syllables, and a half-typed one. */
const PLAIN_SYLLABLES = new RegExp(`^[aiueo]?(?:${PLAIN_SYLLABLE.source})*[kgsztdnbpmrwy]?$`);

const NOT_ASCII = /[^ -z]/;
const SMALL_Y = /y?iY/g;
/** The first of two equal consonants, or an input method's spelling of っ. */
const DOUBLED_CONSONANT = /([kgsztdhbp])(?=\1)|xtu|ltu/g;
/** "nn" or "n" that starts no syllable, or the m of "shimbun". */
const SYLLABIC_N = /nn(?![aiueoy])'?|n(?=[^aiueoy'])|m(?=[bpm])/g;
const LONG_O = /oo|oh(?![aiueoy])/g;

function transliterate(text: string): string {
  const { length } = text;
  let romaji = "";
  for (let index = 0; index < length; index++) {
    const character = text[index]!;
    romaji +=
      ROMAJI_BY_CHARACTER.get(character) ?? (character === "ー" ? romaji.slice(-1) : character);
  }
  return romaji.includes("Y") ? romaji.replace(SMALL_Y, "y") : romaji;
}

/** Without a JIT, this loop is faster than `replace` with a callback. */
function replaceOtherSpellings(romaji: string): string {
  let respelled = "";
  let rest = romaji;
  for (let match = OTHER_SPELLING.exec(rest); match; match = OTHER_SPELLING.exec(rest)) {
    const spelling = match[0];
    respelled += rest.slice(0, match.index) + KEY_SPELLINGS[spelling]!;
    rest = rest.slice(match.index + spelling.length);
  }
  return respelled + rest;
}

/** Returns the reading key of `romaji`, which has no kana, macrons or spaces. */
export function respellRomaji(romaji: string): string {
  if (PLAIN_SYLLABLES.test(romaji)) return romaji;
  const respelled = replaceOtherSpellings(romaji);
  if (PLAIN_SYLLABLES.test(respelled)) return respelled;
  return respelled.replace(DOUBLED_CONSONANT, "_").replace(SYLLABIC_N, "n'").replace(LONG_O, "ou");
}

/** Returns the reading key of normalized `text`, which may mix kana and romaji. */
export function toReadingKey(text: string): string {
  const romaji = NOT_ASCII.test(text) ? transliterate(text) : text;
  return respellRomaji(romaji.includes(" ") ? romaji.replace(/ /g, "") : romaji);
}

const KEY_SYLLABLE = /n'|n$|_|[^aiueo_]*[aiueo]|.+/g;
let kanaBySyllable: Map<string, string> | undefined;

function mapSyllablesToKana(): Map<string, string> {
  const plainKana = [...Object.values(HIRAGANA_ROWS).join(""), "っ", "ん"];
  const contractedKana = [..."きぎしじちにひびぴみり"].flatMap((kana) =>
    [..."ゃゅょ"].map((smallKana) => kana + smallKana),
  );
  // Reversed, so that じ and ず replace ぢ and づ, which have the same keys.
  const syllables = [...plainKana, ...contractedKana].reverse();
  return new Map(syllables.map((kana) => [toReadingKey(kana), kana])).set("n", "ん");
}

/** Returns hiragana that has the key `readingKey`, or "" if the key is not whole syllables. */
export function spellInKana(readingKey: string): string {
  kanaBySyllable ??= mapSyllablesToKana();
  let kana = "";
  for (const syllable of readingKey.match(KEY_SYLLABLE) ?? []) {
    const syllableKana = kanaBySyllable.get(syllable);
    if (syllableKana === undefined) return "";
    kana += syllableKana;
  }
  return kana;
}
