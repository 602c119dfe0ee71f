import {
  getExtraFields,
  getLocalDate,
  type Review,
  type ReviewBatchResponse,
  type ReviewUpload,
  reviewUploadSchema,
} from "@sumizora/core";
import { z } from "zod";

// PostgreSQL has no year 0, and an offset can move a date in year 1 or 9999 out of range.
const UNSTORABLE_YEAR_PATTERN = /^(0000|0001|9999)/;

const CANONICAL_TIME_PATTERN = /\.\d{3}Z$/;

/** A full batch of such reviews still fits in a request body. */
export const MAX_EXTRA_FIELD_BYTES = 512;

const storableUploadSchema = z.compile(
  reviewUploadSchema
    .refine(
      ({ at, day = at }) => !UNSTORABLE_YEAR_PATTERN.test(at) && !UNSTORABLE_YEAR_PATTERN.test(day),
      { path: ["at"], error: "at and day must be in the years 2 to 9998" },
    )
    .refine((upload) => measureExtraFields(upload) <= MAX_EXTRA_FIELD_BYTES, {
      error: `optional and unknown fields must total at most ${MAX_EXTRA_FIELD_BYTES} bytes of JSON`,
    }),
);

const identifiedSchema = z.object({ id: z.string() });

/** Splits a batch into its valid reviews and a rejection for each invalid element. */
export function validateBatch(batch: unknown[]) {
  const uploads: ReviewUpload[] = [];
  const rejected: ReviewBatchResponse["rejected"] = [];
  for (const [index, element] of batch.entries()) {
    const result = storableUploadSchema.safeParse(element);
    if (result.success) {
      uploads.push(result.data);
    } else {
      const id = identifiedSchema.safeParse(element).data?.id ?? null;
      rejected.push({ index, id, reason: formatIssues(result.error) });
    }
  }
  return { uploads, rejected };
}

function measureExtraFields(upload: ReviewUpload): number {
  try {
    return Buffer.byteLength(JSON.stringify(getExtraFields(upload) ?? {}));
  } catch {
    // Nesting that is deep enough overflows the stack.
    return Infinity;
  }
}

function formatIssues({ issues }: z.ZodError): string {
  return issues.map(({ path, message }) => `${path.join(".") || "review"}: ${message}`).join("; ");
}

/** Returns `upload` as it will be downloaded. `timeZone` determines an omitted `day`. */
export function normalizeReview(upload: ReviewUpload, timeZone = "UTC"): Review {
  const { at } = upload;
  const review: Review = {
    ...upload,
    id: upload.id.toLowerCase(),
    at: CANONICAL_TIME_PATTERN.test(at) ? at : new Date(at).toISOString(),
    day: upload.day ?? getLocalDate(Date.parse(at), timeZone),
    order: upload.order ?? Date.parse(at),
    sessionId: upload.sessionId?.toLowerCase() ?? null,
  };
  // The token identifies the user, and `synced` is a client's own state.
  delete review.userId;
  delete review.synced;
  return review;
}
