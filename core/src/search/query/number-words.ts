const SMALL_NUMBERS =
  "zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen";
const TENS = "twenty thirty forty fifty sixty seventy eighty ninety";

const VALUES = new Map([
  ...SMALL_NUMBERS.split(" ").map((word, value) => [word, value] as const),
  ...TENS.split(" ").map((word, index) => [word, 20 + 10 * index] as const),
]);
const SCALES = new Map([
  ["hundred", 100],
  ["thousand", 10 ** 3],
  ["million", 10 ** 6],
  ["billion", 10 ** 9],
  ["trillion", 10 ** 12],
]);
const IRREGULAR_ORDINALS = new Map([
  ["first", "one"],
  ["second", "two"],
  ["third", "three"],
  ["fifth", "five"],
  ["eighth", "eight"],
  ["ninth", "nine"],
  ["twelfth", "twelve"],
]);

/** Normalization has made a space of the comma in "1,000". */
const DIGIT_BEFORE_THOUSANDS = /(\d) (?=\d{3}\b)/g;
const DIGIT_WITH_ORDINAL_SUFFIX = /(\d)(?:st|nd|rd)\b/g;
const DIGIT_WITH_K = /(\d)k\b/g;
const SCALE_WITH_AND = /(hundred|thousand) and /g;
const DIGITS = /^\d+$/;

/** A number that is being read, one word at a time. */
interface NumberPhrase {
  /** The sum of the groups that "thousand" or a larger scale has ended. */
  finishedGroups: number;
  currentGroup: number;
  isOrdinal: boolean;
}

function toCardinal(word: string): string {
  return IRREGULAR_ORDINALS.get(word) ?? word.replace(/ieth$/, "y").replace(/th$/, "");
}

/** Returns undefined if `word` is not a number. */
function startPhrase(word: string): NumberPhrase | undefined {
  const cardinal = toCardinal(word);
  const value = DIGITS.test(cardinal)
    ? Number(cardinal)
    : (VALUES.get(cardinal) ?? SCALES.get(cardinal));
  if (value === undefined) return undefined;
  return { finishedGroups: 0, currentGroup: value, isOrdinal: cardinal !== word };
}

/** "Twenty one" is one number, and "two one" is two. */
function canAddValue(phrase: NumberPhrase, value: number): boolean {
  const total = phrase.finishedGroups + phrase.currentGroup;
  return !phrase.isOrdinal && total >= 20 && total % (value < 10 ? 10 : 100) === 0;
}

/** Returns undefined if `word` does not continue `phrase`. */
function extendPhrase(phrase: NumberPhrase, word: string): NumberPhrase | undefined {
  const { finishedGroups, currentGroup } = phrase;
  const cardinal = toCardinal(word);
  const isOrdinal = cardinal !== word;
  const scale = SCALES.get(cardinal);
  if (scale !== undefined) {
    const product = (currentGroup || 1) * scale;
    return scale === 100
      ? { finishedGroups, currentGroup: product, isOrdinal }
      : { finishedGroups: finishedGroups + product, currentGroup: 0, isOrdinal };
  }
  const value = VALUES.get(cardinal);
  if (value === undefined || !canAddValue(phrase, value)) return undefined;
  return { finishedGroups, currentGroup: currentGroup + value, isOrdinal };
}

function formatPhrase({ finishedGroups, currentGroup, isOrdinal }: NumberPhrase): string {
  return `${finishedGroups + currentGroup}${isOrdinal ? "th" : ""}`;
}

/**
 * Writes the numbers of normalized `text` in digits, and ends each ordinal with "th": "twenty first"
 * becomes "21th", and "1 000" becomes "1000".
 */
export function replaceNumberWords(text: string): string {
  const words = text
    .replace(DIGIT_BEFORE_THOUSANDS, "$1")
    .replace(DIGIT_WITH_ORDINAL_SUFFIX, "$1th")
    .replace(DIGIT_WITH_K, "$1 thousand")
    .replace(SCALE_WITH_AND, "$1 ")
    .split(" ");
  const tokens: (string | NumberPhrase)[] = [];
  for (const word of words) {
    const previous = tokens.at(-1);
    const extended = typeof previous === "object" ? extendPhrase(previous, word) : undefined;
    if (extended) tokens[tokens.length - 1] = extended;
    else tokens.push(startPhrase(word) ?? word);
  }
  return tokens.map((token) => (typeof token === "string" ? token : formatPhrase(token))).join(" ");
}
