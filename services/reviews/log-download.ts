import { areDigestsEqual, EMPTY_DIGEST, type ReviewPage } from "@sumizora/core";

import type { UserApi } from "@/services/api/user-api";
import { getReviewDigest } from "@/services/reviews/checkpoint";

/** Every review that the server holds up to `cursor`. */
export type ServerLog = Omit<ReviewPage, "hasMore">;

const EMPTY_LOG: ServerLog = { reviews: [], cursor: 0, digest: EMPTY_DIGEST };

/** Downloads the whole log into memory. It keeps each page, so a failed download resumes. */
export function createLogDownload(
  api: UserApi,
  onProgress?: (downloadedCount: number, totalCount: number) => void,
) {
  let log = EMPTY_LOG;

  function discardPages() {
    log = EMPTY_LOG;
  }

  async function downloadRemainingPages(): Promise<ServerLog> {
    const { reviews, cursor, hasMore, digest } = await api.fetchReviewPage(log.cursor);
    log = {
      reviews: log.reviews.concat(reviews),
      cursor,
      digest: getReviewDigest(reviews, log.digest),
    };
    onProgress?.(log.digest.count, digest.count);
    if (hasMore) return downloadRemainingPages();
    if (areDigestsEqual(log.digest, digest)) return log;

    // The server was restored from a backup between two pages.
    discardPages();
    throw new Error(`Digest mismatch after a full download of ${digest.count} reviews`);
  }

  return { downloadRemainingPages, discardPages };
}
