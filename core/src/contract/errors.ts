import { z } from "zod";

export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_code: 400,
  invalid_credentials: 401,
  /** The token is missing, revoked or expired. */
  unauthorized: 401,
  /** The token belongs to a deleted account, so the device must erase that account's data. */
  account_deleted: 401,
  not_found: 404,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
} as const;

export type ApiErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

export const apiErrorBodySchema = z.object({
  code: z.enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ApiErrorCode[]),
  /** Written for the learner. */
  message: z.string(),
  /** The first error message of each invalid field, by field name. */
  fieldErrors: z.record(z.string(), z.string()).optional(),
  retryAfterSeconds: z.int().optional(),
});

export type ApiErrorBody = z.infer<typeof apiErrorBodySchema>;
