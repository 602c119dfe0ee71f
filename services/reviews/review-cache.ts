import {
  addToDigest,
  areDigestsEqual,
  EMPTY_DIGEST,
  type Review,
  type SyncDigest,
} from "@sumizora/core";

import type { Ports } from "@/services/ports";
import { addDigests } from "@/services/reviews/checkpoint";
import { decodeChunk, decodeChunkSummary, encodeChunk } from "@/services/reviews/chunk-codec";
import { splitIntoBatches } from "@/services/split-into-batches";
import type { JsonStorage } from "@/services/storage/json-storage";

const CHUNK_SIZE = 250;
/** This many chunks are encoded or decoded between two yields. */
const CHUNKS_PER_SLICE = 8;
/** Keys are zero-padded, so that they sort from oldest to newest. */
const KEY_LENGTH = 6;

interface CachedReviews {
  reviews: Review[];
  digest: SyncDigest;
}

/** Decodes every chunk without yielding, for callers that cannot wait. */
export function readCachedReviewsSync(storage: JsonStorage): CachedReviews {
  const reader = createChunkReader();
  readChunkTexts(storage).forEach(reader.addChunk);
  return reader.getResult();
}

/**
 * Caches the reviews that the server holds. Any chunk may be evicted or corrupt, so a caller that
 * needs the whole log compares the result's digest with the checkpoint's.
 */
export function createReviewCache(storage: JsonStorage, yieldToUi: Ports["yieldToUi"]) {
  function writeChunks(reviews: readonly Review[], firstIndex: number) {
    splitIntoBatches(reviews, CHUNK_SIZE).forEach((chunk, offset) => {
      storage.writeText(String(firstIndex + offset).padStart(KEY_LENGTH, "0"), encodeChunk(chunk));
    });
  }

  /** Returns the reviews that were cached at the time of the call. */
  async function readReviews(): Promise<CachedReviews> {
    const reader = createChunkReader();
    for (const texts of splitIntoBatches(readChunkTexts(storage), CHUNKS_PER_SLICE)) {
      texts.forEach(reader.addChunk);
      await yieldToUi();
    }
    return reader.getResult();
  }

  /** Returns undefined unless the cache holds exactly the log that `logDigest` identifies. */
  async function readKanjiReviews(kanjiIds: readonly string[], logDigest: SyncDigest) {
    const matchingTexts: string[] = [];
    let cacheDigest = EMPTY_DIGEST;
    for (const text of readChunkTexts(storage)) {
      const summary = decodeChunkSummary(text);
      if (!summary) return undefined;
      cacheDigest = addDigests(cacheDigest, summary.digest);
      if (kanjiIds.some((id) => summary.kanjiIds.includes(id))) matchingTexts.push(text);
    }
    if (!areDigestsEqual(cacheDigest, logDigest)) return undefined;

    const reviews: Review[] = [];
    for (const [index, text] of matchingTexts.entries()) {
      if (index % CHUNKS_PER_SLICE === 0) await yieldToUi();
      const chunkReviews = decodeChunk(text, kanjiIds);
      if (!chunkReviews) return undefined;
      reviews.push(...chunkReviews);
    }
    return reviews;
  }

  function appendReviews(reviews: readonly Review[]) {
    const lastKey = listChunkKeys(storage).at(-1);
    if (lastKey === undefined) return writeChunks(reviews, 0);
    const lastReviews = decodeChunk(storage.readText(lastKey) ?? "") ?? [];
    writeChunks([...lastReviews, ...reviews], Number(lastKey));
  }

  /** Removes the old chunks last, so that an interruption leaves every review cached. */
  async function replaceReviews(reviews: readonly Review[]) {
    const oldKeys = listChunkKeys(storage);
    let nextIndex = Number(oldKeys.at(-1) ?? -1) + 1;
    for (const slice of splitIntoBatches(reviews, CHUNKS_PER_SLICE * CHUNK_SIZE)) {
      writeChunks(slice, nextIndex);
      nextIndex += CHUNKS_PER_SLICE;
      await yieldToUi();
    }
    oldKeys.forEach(storage.remove);
  }

  return { readReviews, readKanjiReviews, appendReviews, replaceReviews };
}

function listChunkKeys(storage: JsonStorage): string[] {
  return storage.listKeys().sort();
}

function readChunkTexts(storage: JsonStorage): string[] {
  return listChunkKeys(storage).map((key) => storage.readText(key) ?? "");
}

/** Skips corrupt chunks, and the duplicates that an interrupted sync leaves. */
function createChunkReader() {
  const reviewsById = new Map<string, Review>();
  let digest = EMPTY_DIGEST;

  function addChunk(text: string) {
    for (const review of decodeChunk(text) ?? []) {
      if (!reviewsById.has(review.id)) digest = addToDigest(digest, [review.id]);
      reviewsById.set(review.id, review);
    }
  }

  return { addChunk, getResult: () => ({ reviews: [...reviewsById.values()], digest }) };
}
