import { hashId, type Review, type ReviewKind } from "@sumizora/core";

// A chunk is a checksum line followed by one comma-separated row per review, about 45 characters
// each. Integers are in base 36, and each row is encoded against the row before it.

const RADIX = 36;
const NO_SESSION = "-";
const HEX_BY_BYTE = Array.from({ length: 256 }, (_, byte) => byte.toString(16).padStart(2, "0"));

/** Chunks store indexes into this array, so new kinds are appended. */
const KINDS: readonly ReviewKind[] = ["lesson", "recall", "writing", "known"];

type Row = [
  id: string,
  outcome: string,
  durationMs: string,
  xp: string,
  timeDelta: string,
  orderIfNotTime: string,
  changedDay: string,
  changedSessionId: string,
  ...kanjiIdJson: string[],
];

export function encodeChunk(reviews: readonly Review[]): string {
  const rows = reviews.map((review, index) => encodeRow(review, reviews[index - 1]).join(","));
  const body = rows.join("\n");
  return `${hashId(body)}\n${body}`;
}

/** Returns undefined when the checksum does not match. */
export function decodeChunk(text: string): Review[] | undefined {
  const [checksum, ...rows] = text.split("\n");
  if (checksum !== String(hashId(rows.join("\n")))) return undefined;

  const reviews: Review[] = [];
  for (const row of rows) reviews.push(decodeRow(row.split(",") as Row, reviews.at(-1)));
  return reviews;
}

function encodeRow(review: Review, previous: Review | undefined): Row {
  const time = Date.parse(review.at);
  return [
    encodeUuid(review.id),
    (KINDS.indexOf(review.kind) * 2 + Number(review.result === "pass")).toString(RADIX),
    review.durationMs.toString(RADIX),
    review.xp.toString(RADIX),
    (time - getBaseTime(previous)).toString(RADIX),
    review.order === time ? "" : review.order.toString(RADIX),
    review.day === previous?.day ? "" : review.day,
    review.sessionId === previous?.sessionId ? "" : encodeSessionId(review.sessionId),
    JSON.stringify(review.kanjiId).slice(1, -1),
  ];
}

function decodeRow(row: Row, previous: Review | undefined): Review {
  const [id, outcome, durationMs, xp, timeDelta, order, day, sessionId, ...kanjiId] = row;
  const outcomeCode = parseInt(outcome, RADIX);
  const time = getBaseTime(previous) + parseInt(timeDelta, RADIX);
  return {
    id: decodeUuid(id),
    kanjiId: JSON.parse(`"${kanjiId.join(",")}"`) as string,
    kind: KINDS[Math.floor(outcomeCode / 2)] as ReviewKind,
    result: outcomeCode % 2 === 1 ? "pass" : "fail",
    durationMs: parseInt(durationMs, RADIX),
    xp: parseInt(xp, RADIX),
    at: new Date(time).toISOString(),
    day: previous && day === "" ? previous.day : day,
    order: order === "" ? time : parseInt(order, RADIX),
    sessionId: previous && sessionId === "" ? previous.sessionId : decodeSessionId(sessionId),
  };
}

function getBaseTime(previous: Review | undefined): number {
  return previous ? Date.parse(previous.at) : 0;
}

function encodeSessionId(sessionId: string | null): string {
  return sessionId === null ? NO_SESSION : encodeUuid(sessionId);
}

function decodeSessionId(text: string): string | null {
  return text === NO_SESSION ? null : decodeUuid(text);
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
