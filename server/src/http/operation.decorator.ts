import { applyDecorators, HttpCode } from "@nestjs/common";
import { ApiOperation, ApiResponse } from "@nestjs/swagger";
import { apiErrorBodySchema } from "@sumizora/core";
import type { z } from "zod";

interface OperationOptions {
  summary: string;
  response?: z.ZodType;
  /** Defaults to 200 with a `response` and 204 without. */
  status?: number;
}

/** Sets a route's success status and describes its responses in the OpenAPI document. */
export function Operation({ summary, response, status = response ? 200 : 204 }: OperationOptions) {
  return applyDecorators(
    HttpCode(status),
    ApiOperation({ summary }),
    ApiResponse({ status, description: "Success", standardSchema: response }),
    ApiResponse({ status: "default", description: "Error", standardSchema: apiErrorBodySchema }),
  );
}
