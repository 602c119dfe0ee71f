import type { ApiErrorBody, ApiErrorCode } from "@sumizora/core";

const DEFAULT_MESSAGES: Record<ApiErrorCode, string> = {
  invalid_request: "That request wasn't understood.",
  invalid_code: "That code is wrong or has expired. Check the newest email, or send a new code.",
  invalid_credentials: "No account matches that email and password.",
  unauthorized: "Please sign in again.",
  account_deleted: "This account has been deleted.",
  not_found: "There is nothing at this address.",
  payload_too_large: "That request is too large.",
  rate_limited: "Too many tries. Please try again later.",
  internal_error: "Something went wrong on our side. Please try again.",
  unavailable: "Sumizora's server is busy. Please try again in a moment.",
};

export class ApiError extends Error {
  readonly body: ApiErrorBody;

  constructor(code: ApiErrorCode, details: Partial<Omit<ApiErrorBody, "code">> = {}) {
    super(code);
    this.body = { code, message: DEFAULT_MESSAGES[code], ...details };
  }

  /** Creates an error that a form shows beside the field `fieldName`. */
  static forField(code: ApiErrorCode, fieldName: string, message = DEFAULT_MESSAGES[code]) {
    return new ApiError(code, { message, fieldErrors: { [fieldName]: message } });
  }
}
