import type { ApiErrorBody, ApiErrorCode } from "@sumizora/core";

/** The server responded with one of the contract's errors. */
export class ApiError extends Error {
  readonly body: ApiErrorBody;

  constructor(route: string, body: ApiErrorBody) {
    super(`${route} failed with code ${body.code}`);
    this.name = "ApiError";
    this.body = body;
  }
}

/** No complete response arrived, so the server may or may not have processed the request. */
export class ConnectionError extends Error {
  constructor(route: string, reason: "timeout" | "network error" | "truncated or foreign body") {
    super(`${route} failed with a ${reason}`);
    this.name = "ConnectionError";
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.body.code === code;
}
