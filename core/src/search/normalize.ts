/** Soft hyphen, zero-width and direction marks, byte order mark and variation selectors. */
const INVISIBLE = /[\u00ad\u200b-\u200f\u2060\ufeff]|[\ufe00-\ufe0f]|\udb40[\udd00-\uddef]/g;
const APOSTROPHES = /[‘’ʼ`]/g;

/** Everything but Latin letters, digits, apostrophes, kana, radicals, strokes and kanji. */
const SEPARATORS =
  /[^a-z0-9'à-öø-žぁ-ゖァ-ヺー\u2e80-\u2eff\u31c0-\u31ef\u3400-\u9fff\uf900-\ufaff\u{20000}-\u{3ffff}]+/gu;

/** An apostrophe is significant only inside a word (one's) or after n (kin'). */
const QUOTES = /(^| )'+|([^n])'+(?= |$)/g;

/** Most queries. */
const ALREADY_NORMALIZED = /^[a-zぁ-ゖァ-ヺ\u4e00-\u9fff]+(?: [a-zァ-ヺ\u4e00-\u9fff]+)*$/;

/**
 * Returns `text` in lower case, with words separated by single spaces. NFKC folds full-width and
 * half-width forms, compatibility ideographs and Kangxi radicals.
 */
export function normalizeText(text: string): string {
  if (ALREADY_NORMALIZED.test(text)) return text;
  return text
    .replace(INVISIBLE, "")
    .normalize("NFKC")
    .toLowerCase()
    .replace(APOSTROPHES, "'")
    .replace(SEPARATORS, " ")
    .replace(QUOTES, "$1$2")
    .replace(/ {2,}/g, " ")
    .trim();
}
