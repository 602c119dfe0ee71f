export { signInResponseSchema, type Account, type SignInResponse } from "./account.ts";
export {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  codeSentResponseSchema,
  confirmRequestSchema,
  emailSchema,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  newPasswordSchema,
  resetRequestSchema,
  signInRequestSchema,
  signUpRequestSchema,
  type CodeSentResponse,
  type ConfirmRequest,
  type ResetRequest,
  type SignInRequest,
  type SignUpRequest,
} from "./auth.ts";
export {
  deleteAccountRequestSchema,
  DELETION_CONFIRMATION,
  type DeleteAccountRequest,
} from "./deletion.ts";
export { createEdit, isLaterEdit } from "./edits.ts";
export { entitlementSchema, planIdSchema, type Entitlement, type PlanId } from "./entitlement.ts";
export {
  apiErrorBodySchema,
  HTTP_STATUS_BY_ERROR_CODE,
  type ApiErrorBody,
  type ApiErrorCode,
} from "./errors.ts";
export { healthResponseSchema, type HealthResponse } from "./health.ts";
export {
  MAX_REVIEW_BATCH_SIZE,
  REVIEW_KINDS,
  REVIEW_PAGE_SIZE,
  REVIEW_RESULTS,
  reviewBatchRequestSchema,
  reviewBatchResponseSchema,
  reviewPageSchema,
  reviewSchema,
  reviewUploadSchema,
  type Review,
  type ReviewBatchResponse,
  type ReviewKind,
  type ReviewPage,
  type ReviewResult,
  type ReviewUpload,
} from "./reviews.ts";
export {
  DEFAULT_DAILY_SIZE,
  MAX_DAILY_SIZE,
  mergeSettingEdits,
  MIN_DAILY_SIZE,
  settingEditsSchema,
  settingsSchema,
  type SettingEdits,
  type Settings,
} from "./settings.ts";
export {
  getStoryDigest,
  MAX_OWN_STORY_COUNT,
  MAX_OWN_STORY_LENGTH,
  MAX_STORY_BATCH_SIZE,
  ownStoryTextSchema,
  STORY_PAGE_SIZE,
  storyBatchRequestSchema,
  storyBatchResponseSchema,
  storyEditSchema,
  storyPageSchema,
  type StoryBatchResponse,
  type StoryEdit,
  type StoryPage,
} from "./stories.ts";
export {
  addToDigest,
  areDigestsEqual,
  CHECKSUM_MODULUS,
  downloadQuerySchema,
  EMPTY_DIGEST,
  hashId,
  syncDigestSchema,
  type DownloadPage,
  type DownloadQuery,
  type SyncDigest,
} from "./sync.ts";
