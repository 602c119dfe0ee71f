import { toRomaji } from "wanakana";

/** Removes the okurigana dot and the affix hyphens from a dictionary reading. */
export function stripReadingMarks(reading: string): string {
  return reading.replace(/[.-]/g, "");
}

export function formatRomaji(reading: string): string {
  return toRomaji(stripReadingMarks(reading));
}
