import { getExtraFields, type ExtraFields, type Review } from "@sumizora/core";

// A row is about 45 characters: the comma-separated columns and, where needed, the JSON of a
// changed time zone and of all other fields, each after a tab. Integers are in base 36, and each
// row is encoded against the row before it.

const RADIX = 36;
const NO_VALUE = "-";
const HEX_BY_BYTE = Array.from({ length: 256 }, (_, byte) => byte.toString(16).padStart(2, "0"));

/** Rows store indexes into this array, so it is append-only. Other kinds are stored by name. */
const INDEXED_KINDS = [
  "lesson",
  "recall",
  "writing",
  "known",
  "unmark",
  "word-lesson",
  "word-recall",
];

type Columns = [
  id: string,
  outcome: string,
  durationMs: string,
  xp: string,
  timeDelta: string,
  orderIfNotTime: string,
  changedDay: string,
  changedSessionId: string,
  ...escapedKanjiId: string[],
];

/** The values that a row takes from the rows before it. All but `time` are still encoded. */
interface InheritedValues {
  time: number;
  day: string;
  sessionId: string;
  timeZone: string;
}

export function encodeRows(reviews: readonly Review[]): string[] {
  return reviews.map((review, index) => {
    const previous = reviews[index - 1];
    const { timeZone, ...fields } = review;
    const changedTimeZone = timeZone === previous?.timeZone ? "" : encodeTimeZone(timeZone);
    const otherFields = INDEXED_KINDS.includes(review.kind)
      ? getExtraFields(fields)
      : { ...getExtraFields(fields), kind: review.kind };
    return [encodeColumns(review, previous).join(), changedTimeZone, JSON.stringify(otherFields)]
      .join("\t")
      .replace(/\t+$/, "");
  });
}

/** With `kanjiIds`, decodes only the reviews of those kanji. */
export function decodeRows(rows: readonly string[], kanjiIds?: readonly string[]): Review[] {
  const escapedIds = kanjiIds && new Set(kanjiIds.map(escapeText));
  const inherited: InheritedValues = { time: 0, day: "", sessionId: "", timeZone: NO_VALUE };
  const reviews: Review[] = [];

  for (const row of rows) {
    const [columnText = "", changedTimeZone, otherFields] = row.split("\t");
    const columns = columnText.split(",") as Columns;
    inherited.time += parseInt(columns[4], RADIX);
    inherited.day = columns[6] || inherited.day;
    inherited.sessionId = columns[7] || inherited.sessionId;
    inherited.timeZone = changedTimeZone || inherited.timeZone;
    if (escapedIds && !escapedIds.has(columns.slice(8).join())) continue;

    const review = decodeColumns(columns, inherited);
    if (inherited.timeZone !== NO_VALUE) review.timeZone = JSON.parse(inherited.timeZone) as string;
    reviews.push(otherFields ? { ...review, ...(JSON.parse(otherFields) as ExtraFields) } : review);
  }
  return reviews;
}

function encodeColumns(review: Review, previous: Review | undefined): Columns {
  const time = Date.parse(review.at);
  return [
    encodeUuid(review.id),
    (INDEXED_KINDS.indexOf(review.kind) * 2 + Number(review.result === "pass")).toString(RADIX),
    review.durationMs.toString(RADIX),
    review.xp.toString(RADIX),
    (time - (previous ? Date.parse(previous.at) : 0)).toString(RADIX),
    review.order === time ? "" : review.order.toString(RADIX),
    review.day === previous?.day ? "" : review.day,
    review.sessionId === previous?.sessionId ? "" : encodeSessionId(review.sessionId),
    escapeText(review.kanjiId),
  ];
}

function decodeColumns(columns: Columns, { time, day, sessionId }: InheritedValues): Review {
  const [id, outcome, durationMs, xp, , order, , , ...escapedKanjiId] = columns;
  const outcomeCode = parseInt(outcome, RADIX);
  return {
    id: decodeUuid(id),
    kanjiId: JSON.parse(`"${escapedKanjiId.join()}"`) as string,
    kind: INDEXED_KINDS[Math.floor(outcomeCode / 2)] ?? "",
    result: outcomeCode % 2 === 0 ? "fail" : "pass",
    durationMs: parseInt(durationMs, RADIX),
    xp: parseInt(xp, RADIX),
    at: new Date(time).toISOString(),
    day,
    order: order === "" ? time : parseInt(order, RADIX),
    sessionId: sessionId === NO_VALUE ? null : decodeUuid(sessionId),
  };
}

/** The result holds no tab or line break. */
function escapeText(text: string): string {
  return JSON.stringify(text).slice(1, -1);
}

function encodeTimeZone(timeZone: string | undefined): string {
  return timeZone === undefined ? NO_VALUE : JSON.stringify(timeZone);
}

function encodeSessionId(sessionId: string | null): string {
  return sessionId === null ? NO_VALUE : encodeUuid(sessionId);
}

/** Shortens 36 characters to 22 of unpadded base64. */
function encodeUuid(uuid: string): string {
  const hex = uuid.replaceAll("-", "");
  let bytes = "";
  for (let index = 0; index < hex.length; index += 4) {
    const word = parseInt(hex.slice(index, index + 4), 16);
    bytes += String.fromCharCode(word >> 8, word & 0xff);
  }
  return btoa(bytes).slice(0, -2);
}

function decodeUuid(text: string): string {
  const bytes = atob(`${text}==`);
  let hex = "";
  for (let index = 0; index < bytes.length; index++) hex += HEX_BY_BYTE[bytes.charCodeAt(index)];
  return hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, "$1-$2-$3-$4-");
}
