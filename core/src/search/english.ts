/** Leading function words, and apostrophes. */
const IGNORED_TEXT = /^(?:(?:to|be|the|an?) )+|'/g;

/** Returns the key of a normalized English phrase: "to be born" and "born" share one. */
export function toMeaningKey(text: string): string {
  return text.replace(IGNORED_TEXT, "");
}

/** Suffixes that nearly always mark an inflection. */
export const INFLECTION_SUFFIX = /(?:s|ed|ing)\b/;
/** Suffixes that also end many base words: a flower is not more flow. */
export const DEGREE_SUFFIX = /(?:er|est|ly)\b/;

const VOWEL = /[aeiouy]/;
const DOUBLED_CONSONANT = /([^aeiou])\1$/;
const SIBILANT_PLURAL_STEM = /(?:[sxzo]|[cs]h)e$/;
/** Such a word doubles its consonant (hopping), so the stem "hop" can only come from "hope". */
const SHORT_SYLLABLE = /^[^aeiou]*[aeiou][^aeiouwxy]$/;

function getBaseWords(stem: string, suffix: string): string[] {
  if (stem.length < 2 || !VOWEL.test(stem)) return [];
  if (suffix === "s") {
    if (stem.endsWith("s")) return [];
    if (stem.endsWith("ie")) return [stem, `${stem.slice(0, -2)}y`];
    return SIBILANT_PLURAL_STEM.test(stem) ? [stem, stem.slice(0, -1)] : [stem];
  }
  if (stem.endsWith("i")) return [stem, `${stem}e`, `${stem.slice(0, -1)}y`];
  if (stem.endsWith("y")) return [stem, `${stem}e`, `${stem.slice(0, -1)}ie`];
  if (suffix === "ly") return [stem, `${stem}le`];
  if (DOUBLED_CONSONANT.test(stem)) return [stem, stem.slice(0, -1)];
  return SHORT_SYLLABLE.test(stem) ? [`${stem}e`] : [stem, `${stem}e`];
}

/**
 * Returns candidates for `phrase` without the first suffix that `suffixPattern` finds: "waking up"
 * gives "wake up". Irregular forms need no rule, because the index lists them.
 */
export function getBaseForms(phrase: string, suffixPattern: RegExp): string[] {
  const match = suffixPattern.exec(phrase);
  if (!match) return [];
  const suffix = match[0];
  const wordStart = phrase.lastIndexOf(" ", match.index) + 1;
  const before = phrase.slice(0, wordStart);
  const after = phrase.slice(match.index + suffix.length);
  const stem = phrase.slice(wordStart, match.index);
  return getBaseWords(stem, suffix).map((word) => before + word + after);
}
