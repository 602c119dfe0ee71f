import { normalizeCell } from "./cells.ts";
import { normalizeTitle, STAGE_TITLE } from "./header.ts";
import type { Row } from "./rows.ts";

const STAGE_NUMBER = /^(?:box |stage )?(\d+)/i;
const WEAK_STAGE_NAME =
  /^(new|unseen|untested|unknown|not |(re)?learning|fail|lapsed|locked|lesson|initiate|apprentice)/i;

/** Leitner box 1 holds the failed and the untested cards. */
const MAX_WEAK_BOX = 1;
/** WaniKani's SRS stages 1 to 4 are Apprentice. */
const MAX_WEAK_SRS_STAGE = 4;

/** Without a box or stage column in `header`, no card is weak. */
export function createWeakCardTest(header: Row): (row: Row) => boolean {
  const titles = header.map(normalizeTitle);
  const index = titles.findIndex((title) => STAGE_TITLE.test(title));
  const maxWeakValue = titles[index]?.startsWith("srs") ? MAX_WEAK_SRS_STAGE : MAX_WEAK_BOX;
  return (row) => {
    const stage = normalizeCell(row[index]);
    return WEAK_STAGE_NAME.test(stage) || Number(STAGE_NUMBER.exec(stage)?.[1]) <= maxWeakValue;
  };
}
