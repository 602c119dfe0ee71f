import { StandardSchemaValidationPipe } from "@nestjs/common";

import { ApiError } from "./api-error.ts";

const MAX_REPORTED_ISSUES = 10;

export const validationPipe = new StandardSchemaValidationPipe({
  exceptionFactory: (issues) => {
    const fieldErrors: Record<string, string> = {};
    for (const { path, message } of issues.slice(0, MAX_REPORTED_ISSUES)) {
      fieldErrors[path?.join(".") || "body"] ??= message;
    }
    const message = [...new Set(Object.values(fieldErrors))].join(" ");
    return new ApiError("invalid_request", { message, fieldErrors });
  },
});
