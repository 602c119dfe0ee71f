import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  Logger,
} from "@nestjs/common";
import { type ApiErrorCode, HTTP_STATUS_BY_ERROR_CODE } from "@sumizora/core";
import type { Request, Response } from "express";

import { AccountNotFoundError } from "../accounts/account.store.ts";
import { isTransientDatabaseError } from "../database/transient-error.ts";
import { MailDeliveryError } from "../mail/mailer.ts";
import { ApiError } from "./api-error.ts";
import { describeError } from "./describe-error.ts";

/** Gives every failure the contract's error body. */
@Catch()
export class ApiErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger("HTTP");

  catch(error: unknown, host: ArgumentsHost): void {
    const request = host.switchToHttp().getRequest<Request>();
    const response = host.switchToHttp().getResponse<Response>();
    const { body } = toApiError(error);
    const status = HTTP_STATUS_BY_ERROR_CODE[body.code];

    if (status >= 500 && !(error instanceof ApiError)) {
      this.logger.error(`${request.method} ${request.route?.path}: ${describeError(error)}`);
    }
    if (response.headersSent) return void response.destroy();
    if (body.retryAfterSeconds) response.set("Retry-After", String(body.retryAfterSeconds));
    if (status === 401) response.set("WWW-Authenticate", "Bearer");
    response.status(status).json(body);
  }
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  // A missing row does not prove a deletion. If one was recorded, AuthGuard reports it to the retry.
  if (error instanceof AccountNotFoundError) return new ApiError("unavailable");
  if (isTransientDatabaseError(error)) return new ApiError("unavailable");
  if (error instanceof MailDeliveryError) {
    const message = "We couldn't send the email just now. Please try again in a moment.";
    return new ApiError("unavailable", { message });
  }
  return new ApiError(getFrameworkErrorCode(error));
}

/** Nest throws HttpException, and Express middleware throws errors with a `status` property. */
function getFrameworkErrorCode(error: unknown): ApiErrorCode {
  const status =
    error instanceof HttpException ? error.getStatus() : (error as { status?: number })?.status;
  if (status === 404) return "not_found";
  if (status === 413) return "payload_too_large";
  return status && status < 500 ? "invalid_request" : "internal_error";
}
