export { signInResponseSchema, type Account, type SignInResponse } from "./account.ts";
export {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  codeSentResponseSchema,
  confirmRequestSchema,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  newPasswordSchema,
  resetRequestSchema,
  signInRequestSchema,
  signUpCodeRequestSchema,
  signUpRequestSchema,
  type CodeSentResponse,
  type ConfirmRequest,
  type ResetRequest,
  type SignInRequest,
  type SignUpCodeRequest,
  type SignUpRequest,
} from "./auth.ts";
export {
  COLLECTION_NAMES,
  collectionBatchResponseSchema,
  collectionPageSchema,
  COLLECTIONS,
  createCollectionEditSchema,
  getCollectionDigest,
  MAX_COLLECTION_KEY_COUNT,
  type CollectionBatchResponse,
  type CollectionDefinition,
  type CollectionEdit,
  type CollectionName,
  type CollectionPage,
  type CollectionValue,
} from "./collections.ts";
export {
  deleteAccountRequestSchema,
  DELETION_CONFIRMATION,
  type DeleteAccountRequest,
} from "./deletion.ts";
export { createEdit, isLaterEdit } from "./edits.ts";
export { emailSchema, formatEmail } from "./email.ts";
export { entitlementSchema, planIdSchema, type Entitlement, type PlanId } from "./entitlement.ts";
export {
  apiErrorBodySchema,
  HTTP_STATUS_BY_ERROR_CODE,
  type ApiErrorBody,
  type ApiErrorCode,
} from "./errors.ts";
export { getExtraFields, type ExtraFields } from "./extra-fields.ts";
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
export { listNameSchema, type Goal, type SavedList, type SetSource } from "./sets.ts";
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
export { MAX_OWN_STORY_LENGTH, ownStoryTextSchema } from "./stories.ts";
export {
  storyBatchRequestSchema,
  storyBatchResponseSchema,
  storyPageSchema,
  type StoryBatchResponse,
  type StoryEdit,
} from "./story-routes.ts";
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
