/** Soft hyphen, zero-width and direction marks, byte order mark and variation selectors. */
const INVISIBLE = /[\u00ad\u200b-\u200f\u2060\ufeff]|[\ufe00-\ufe0f]|\udb40[\udd00-\uddef]/g;
const APOSTROPHES = /[‘’ʼ`]/g;

const WORD_CHARACTERS = [
  "a-z0-9'à-öø-ž",
  "ぁ-ゖァ-ヺー",
  "\\u2e80-\\u2eff\\u31c0-\\u31ef", // Radicals and strokes
  "\\u3400-\\u9fff\\uf900-\\ufaff", // Kanji
  "\\ud800-\\udfff", // Surrogates
].join("");
/** A surrogate pair outside the two planes of kanji, such as an emoji. */
const ASTRAL_SYMBOL = /[\ud800-\ud83f\ud8c0-\udbff][\udc00-\udfff]/;
const SEPARATORS = new RegExp(`(?:${ASTRAL_SYMBOL.source}|[^${WORD_CHARACTERS}])+`, "g");

/** An apostrophe is significant only inside a word (one's) or after n (kin'). */
const QUOTES = /(^| )'+|([^n])'+(?= |$)/g;

/** Most queries are this, at the latest once their case and width are folded. */
const PLAIN_WORDS = /^[a-zā-ūぁ-ゖァ-ヺ\u4e00-\u9fff]+(?: [a-zァ-ヺ\u4e00-\u9fff]+)*$/;

export const KANA = /[ぁ-ー]/;
export const LATIN = /[a-z0-9']/;
/** In normalized text, whatever is not Latin or kana is a kanji, a radical or a stroke. */
export const IDEOGRAPH = /[^ -žぁ-ー]/;

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE, "");
}

/**
 * Returns `text` in lower case, with words separated by single spaces. NFKC folds full-width and
 * half-width forms, compatibility ideographs and Kangxi radicals.
 */
export function normalizeText(text: string): string {
  if (PLAIN_WORDS.test(text)) return text;
  const folded = text.normalize("NFKC").toLowerCase();
  if (PLAIN_WORDS.test(folded)) return folded;
  const words = removeInvisibleCharacters(folded)
    .replace(APOSTROPHES, "'")
    .replace(SEPARATORS, " ");
  return (words.includes("'") ? words.replace(QUOTES, "$1$2").replace(/ +/g, " ") : words).trim();
}
