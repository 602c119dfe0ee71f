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

interface NumberPhrase {
  /** What is already multiplied by a thousand or more. */
  closed: number;
  open: number;
  isOrdinal: boolean;
}

function toCardinal(word: string): string {
  return IRREGULAR_ORDINALS.get(word) ?? word.replace(/ieth$/, "y").replace(/th$/, "");
}

/** "Twenty one" is one number, and "two one" is two. */
function canAppend({ closed, open, isOrdinal }: NumberPhrase, value: number): boolean {
  const total = closed + open;
  return !isOrdinal && total >= 20 && total % (value < 10 ? 10 : 100) === 0;
}

/**
 * Writes the numbers of normalized `text` in digits, and ends each ordinal with "th": "twenty first"
 * becomes "21th", and "1 000" becomes "1000".
 */
export function replaceNumberWords(text: string): string {
  const pieces: (string | NumberPhrase)[] = [];
  const words = text
    .replace(/(\d) (?=\d{3}\b)/g, "$1")
    .replace(/(\d)(?:st|nd|rd)\b/g, "$1th")
    .replace(/(\d)k\b/g, "$1 thousand")
    .replace(/(hundred|thousand) and /g, "$1 ")
    .split(" ");
  for (const word of words) {
    const cardinal = toCardinal(word);
    const isOrdinal = cardinal !== word;
    const last = pieces.at(-1);
    const phrase = typeof last === "object" ? last : undefined;
    const value = VALUES.get(cardinal);
    const scale = SCALES.get(cardinal);
    if (scale !== undefined && phrase) {
      const product = (phrase.open || 1) * scale;
      const [closed, open] = scale === 100 ? [0, product] : [product, 0];
      pieces.splice(-1, 1, { closed: phrase.closed + closed, open, isOrdinal });
    } else if (value !== undefined && phrase && canAppend(phrase, value)) {
      pieces.splice(-1, 1, { ...phrase, open: phrase.open + value, isOrdinal });
    } else {
      const open = value ?? scale ?? (/^\d+$/.test(cardinal) ? Number(cardinal) : undefined);
      pieces.push(open === undefined ? word : { closed: 0, open, isOrdinal });
    }
  }
  return pieces
    .map((piece) =>
      typeof piece === "string"
        ? piece
        : `${piece.closed + piece.open}${piece.isOrdinal ? "th" : ""}`,
    )
    .join(" ");
}
