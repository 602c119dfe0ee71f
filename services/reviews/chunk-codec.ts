import { hashId, type Review, type SyncDigest } from "@sumizora/core";

import { getReviewDigest } from "@/services/reviews/checkpoint";
import { decodeRows, encodeRows } from "@/services/reviews/row-codec";

// A chunk is a header line followed by one row per review. The header holds the rows' checksum,
// the summary's checksum and the summary, separated by tabs. Release 1.0 wrote only the first, and
// computed it with `hashId`.

/** The largest prime below 2²⁵, so that the checksum needs only small integers. */
const CHECKSUM_PRIME = 33_554_393;

/** Lets a reader verify that it has every chunk, and skip those that it does not need. */
interface ChunkSummary {
  digest: SyncDigest;
  /** The distinct kanji ids, concatenated. */
  kanjiIds: string;
}

export function encodeChunk(reviews: readonly Review[]): string {
  const body = encodeRows(reviews).join("\n");
  const summary = JSON.stringify({
    digest: getReviewDigest(reviews),
    kanjiIds: [...new Set(reviews.map(({ kanjiId }) => kanjiId))].join(""),
  } satisfies ChunkSummary);
  return `${computeChecksum(body)}\t${computeChecksum(summary)}\t${summary}\n${body}`;
}

/** With `kanjiIds`, decodes only their reviews. Returns undefined when the rows are corrupt. */
export function decodeChunk(text: string, kanjiIds?: readonly string[]): Review[] | undefined {
  const [checksum, summaryChecksum] = readHeader(text);
  const body = text.slice(text.indexOf("\n") + 1);
  const expectedChecksum = summaryChecksum === undefined ? hashId(body) : computeChecksum(body);
  return checksum === String(expectedChecksum) ? decodeRows(body.split("\n"), kanjiIds) : undefined;
}

/** Returns undefined when the summary is missing or corrupt. */
export function decodeChunkSummary(text: string): ChunkSummary | undefined {
  const [, checksum, summary = ""] = readHeader(text);
  return checksum === String(computeChecksum(summary))
    ? (JSON.parse(summary) as ChunkSummary)
    : undefined;
}

/** A polynomial hash. Without a JIT, `hashId` would take most of a replay's time. */
function computeChecksum(text: string): number {
  let checksum = 0;
  for (let index = 0; index < text.length; index++) {
    checksum = (checksum * 31 + text.charCodeAt(index)) % CHECKSUM_PRIME;
  }
  return checksum;
}

function readHeader(text: string): string[] {
  return text.slice(0, text.indexOf("\n")).split("\t");
}
