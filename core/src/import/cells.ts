/** "word" is a few Japanese characters with a kanji among them, and "text" is anything longer. */
export type CellKind = "empty" | "kanji" | "word" | "text" | "other";

const MAX_WORD_LENGTH = 8;

const IDEOGRAPH = /[\u3400-\u9FFF\uF900-\uFAFF\u{20000}-\u{3FFFF}]/gu;
const KANA = /[ぁ-ゖァ-ヺー々]/g;
const SENTENCE_END = /[。!?]/;

const HIDDEN_ELEMENT = /<(style|script|rt|rp)\b[^<>]*>[^<]*(?:<(?!\/?\1)[^<]*)*<\/\1>/gi;
const HTML_TAG = /<\/?[a-z][^<>]*>/gi;
const ANKI_SOUND = /\[sound:[^[\]]*\]/g;
const FURIGANA = /[[(][ぁ-ゖァ-ヺー・、,. ]+[\])]/g;

/** Removes HTML and Anki's media references, whose attributes and file names can hold kanji. */
export function stripMarkup(text: string): string {
  return text.replace(HIDDEN_ELEMENT, "").replace(HTML_TAG, "").replace(ANKI_SOUND, "");
}

/** NFKC also maps the Kangxi radicals and compatibility ideographs of text copied from PDFs. */
export function normalizeCell(cell = ""): string {
  return stripMarkup(cell).normalize("NFKC").replace(FURIGANA, "").trim();
}

export function getCellKind(cell: string | undefined): CellKind {
  const text = normalizeCell(cell);
  if (text === "") return "empty";
  const kanjiCount = text.match(IDEOGRAPH)?.length ?? 0;
  if (kanjiCount === 0) return "other";
  const length = kanjiCount + (text.match(KANA)?.length ?? 0);
  const isBrief = length <= MAX_WORD_LENGTH && text.length <= 2 * MAX_WORD_LENGTH;
  if (!isBrief || SENTENCE_END.test(text)) return "text";
  return length === 1 ? "kanji" : "word";
}

export function hasKanji(cell: string | undefined): boolean {
  return normalizeCell(cell).search(IDEOGRAPH) >= 0;
}

/** Returns the kanji of `cell`, whether or not they are jōyō. */
export function listIdeographs(cell: string | undefined): string[] {
  return normalizeCell(cell).match(IDEOGRAPH) ?? [];
}

export function listFilledCells(row: readonly string[]): string[] {
  return row.filter((cell) => cell.trim() !== "");
}
