/** Larger numbers are not read. Every value below this is a safe integer. */
export const NUMBER_LIMIT = 10 ** 15;

const DIGITS = "〇一二三四五六七八九";
const DIGIT_READINGS = "れい いち に さん よん ご ろく なな はち きゅう".split(" ");

/** Largest first. */
const UNITS = [
  { value: 10 ** 12, text: "兆", reading: "ちょう" },
  { value: 10 ** 8, text: "億", reading: "おく" },
  { value: 10 ** 4, text: "万", reading: "まん" },
  { value: 1000, text: "千", reading: "せん" },
  { value: 100, text: "百", reading: "ひゃく" },
  { value: 10, text: "十", reading: "じゅう" },
];
/** From here up, a unit multiplies everything before it, and needs 一 to stand for itself. */
const MYRIAD = 10 ** 4;

const SOUND_CHANGES: Record<string, string> = {
  さんひゃく: "さんびゃく",
  ろくひゃく: "ろっぴゃく",
  はちひゃく: "はっぴゃく",
  さんせん: "さんぜん",
  はちせん: "はっせん",
  いちちょう: "いっちょう",
  はちちょう: "はっちょう",
  じゅうちょう: "じゅっちょう",
};

/** Matches a whole number in digits, kanji or both: 1,200, 千二百, 3万. */
export const NUMERAL = /(?:\d(?:,(?=\d{3}))?|[〇一二三四五六七八九十百千万億兆])+/g;

/** Writes and reads an integer from 0 up to NUMBER_LIMIT. */
export function spellNumber(value: number): { text: string; reading: string } {
  const unit = UNITS.find((candidate) => candidate.value <= value);
  if (!unit) return { text: value === 0 ? "零" : DIGITS[value]!, reading: DIGIT_READINGS[value]! };
  const empty = { text: "", reading: "" };
  const count = Math.floor(value / unit.value);
  const multiplier = count === 1 && unit.value < MYRIAD ? empty : spellNumber(count);
  const rest = value % unit.value === 0 ? empty : spellNumber(value % unit.value);
  const headReading = multiplier.reading + unit.reading;
  return {
    text: multiplier.text + unit.text + rest.text,
    reading: (SOUND_CHANGES[headReading] ?? headReading) + rest.reading,
  };
}

/** Returns the value of a match of NUMERAL. */
export function parseNumeral(numeral: string): number {
  const unit = UNITS.find(({ text }) => numeral.includes(text));
  if (!unit) {
    return Number(
      numeral.replace(/\D/g, (digit) => (digit === "," ? "" : `${DIGITS.indexOf(digit)}`)),
    );
  }
  const offset = numeral.indexOf(unit.text);
  const count = offset === 0 ? 1 : parseNumeral(numeral.slice(0, offset));
  return count * unit.value + parseNumeral(numeral.slice(offset + 1));
}
