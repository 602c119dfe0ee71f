import type { Review } from "@sumizora/core";

import { decodeChunk, encodeChunk } from "@/services/reviews/chunk-codec";
import { splitIntoBatches } from "@/services/split-into-batches";
import type { JsonStorage } from "@/services/storage/json-storage";

const CHUNK_SIZE = 250;
/** Keys are zero-padded, so that they sort from oldest to newest. */
const KEY_LENGTH = 6;

/**
 * Caches the reviews that the server holds. Any chunk may be evicted or corrupt, so a caller that
 * needs the whole log compares the result's digest with the checkpoint's.
 */
export function createReviewCache(storage: JsonStorage) {
  function readChunk(key: string): Review[] {
    return decodeChunk(storage.readText(key) ?? "") ?? [];
  }

  function writeChunks(reviews: readonly Review[], firstIndex: number) {
    splitIntoBatches(reviews, CHUNK_SIZE).forEach((chunk, offset) => {
      storage.writeText(String(firstIndex + offset).padStart(KEY_LENGTH, "0"), encodeChunk(chunk));
    });
  }

  function listChunkKeys(): string[] {
    return storage.listKeys().sort();
  }

  return {
    readReviews(): Review[] {
      // An interrupted sync appends the same reviews again.
      const reviews = listChunkKeys().flatMap(readChunk);
      return [...new Map(reviews.map((review) => [review.id, review])).values()];
    },

    appendReviews(reviews: readonly Review[]) {
      const lastKey = listChunkKeys().at(-1);
      if (lastKey === undefined) writeChunks(reviews, 0);
      else writeChunks([...readChunk(lastKey), ...reviews], Number(lastKey));
    },

    /** Removes the old chunks last, so that an interruption leaves every review cached. */
    replaceReviews(reviews: readonly Review[]) {
      const oldKeys = listChunkKeys();
      writeChunks(reviews, Number(oldKeys.at(-1) ?? -1) + 1);
      oldKeys.forEach(storage.remove);
    },
  };
}
