import { getCellKind, hasKanji, listFilledCells, normalizeCell } from "./cells.ts";
import { getUsualWidth, sampleRows, type Row } from "./rows.ts";

const MAX_PREAMBLE_ROWS = 20;

export const KANJI_TITLE =
  /^(kanjis?|char(acter)?s?|literal|shinjitai|(新出|常用)?漢字|文字|新字体)$/;
export const WORD_TITLE =
  /^(words?|expression|vocab(ulary)?(kanji)?|term|japanese|単語|語彙|語句|言葉|ことば|表記)$/;
export const STAGE_TITLE = /^((leitner)?box|(srs|card)?(stage|state|status)(name)?|srs(level)?)$/;
const OTHER_TITLE =
  /^(meanings?|readings?|keyword|english|kana|front|back|examples?|notes?|story|level|lesson|意味|いみ|[音訓]?読み?方?|よみ(かた)?|ふりがな|[音訓例課級週章画]|例文|熟語|番号|画数|部首|学年|英語|日本語|品詞|備考)$/;

/** Reduces "Kanji:" to "kanji", "SRS stage" to "srsstage" and "漢字 (Kanji)" to "漢字". */
export function normalizeTitle(cell: string | undefined): string {
  const text = normalizeCell(cell).toLowerCase();
  return text.replace(/[^ぁ-鿿]/g, "") || text.replace(/[^a-z\d]/g, "");
}

/** Finds the header, if any, and drops the title rows that precede the data. */
export function splitHeader(rows: readonly Row[]): { header: Row; dataRows: Row[] } {
  const { width } = getUsualWidth(sampleRows(rows).map(listFilledCells).filter(hasSeveralCells));
  const leadingRows = rows.slice(0, MAX_PREAMBLE_ROWS).map(listFilledCells);
  const firstFullIndex = leadingRows.findIndex(
    (cells) => cells.length >= width && cells.some(hasKanji),
  );
  const candidates = firstFullIndex < 0 ? leadingRows : leadingRows.slice(0, firstFullIndex + 1);
  const [widestHeader] = candidates.filter(isHeader).sort((a, b) => b.length - a.length);
  const headerIndex = widestHeader && rows.length > 1 ? candidates.indexOf(widestHeader) : -1;
  return { header: rows[headerIndex] ?? [], dataRows: rows.slice(headerIndex + 1) };
}

/** Titles also occur as data, as in "語, word", "英語, English" and "字, letter, 漢字". */
function isHeader(cells: Row): boolean {
  const isJapanese = cells.some(hasKanji);
  const titles = [...new Set(cells.map(normalizeTitle))].filter(
    (title) => !isJapanese || !/^[a-z]/.test(title),
  );
  const hasKeyTitle = titles.some((title) => KANJI_TITLE.test(title) || WORD_TITLE.test(title));
  const otherTitleCount = titles.filter(
    (title) => STAGE_TITLE.test(title) || OTHER_TITLE.test(title),
  ).length;
  return !cells.some(isDataCell) && (hasKeyTitle || otherTitleCount >= (isJapanese ? 2 : 1));
}

function isDataCell(cell: string): boolean {
  const isLoneKanji = getCellKind(cell) === "kanji" && !OTHER_TITLE.test(normalizeTitle(cell));
  return isLoneKanji || cell.includes("。");
}

function hasSeveralCells(cells: Row): boolean {
  return cells.length > 1;
}
