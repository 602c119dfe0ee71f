import { MONTHS } from "./quantities.ts";

const TIME = /^(\d\d?):(\d\d)(?: ?[ap]m)?$/i;
const YEN_AMOUNT = /^[¥￥] ?([\d,]+)$/;
const YEAR_MONTH_DAY = /^(\d{4})[-/.](0?[1-9]|1[0-2])[-/.](\d\d?)$/;
/** A spaced dash separates two filters, as in "N5 - 8 strokes". */
const STROKE_RANGE = /\b(\d\d?)[-–](\d\d? ?strokes?)/i;

/** Puts into words the symbols that give a number its meaning, which normalization would remove. */
export function expandNumberNotation(query: string): string {
  if (!/\d/.test(query)) return query;
  return query
    .trim()
    .replace(TIME, (_, hour: string, minute: string) =>
      minute === "00" ? `${hour} o'clock` : `${hour} o'clock ${minute} minutes`,
    )
    .replace(YEN_AMOUNT, "$1 yen")
    .replace(
      YEAR_MONTH_DAY,
      (_, year: string, month: string, day: string) =>
        `${day} ${MONTHS[Number(month) - 1]} ${year}`,
    )
    .replace(STROKE_RANGE, "$1 to $2");
}
