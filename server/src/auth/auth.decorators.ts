import {
  applyDecorators,
  createParamDecorator,
  type ExecutionContext,
  SetMetadata,
} from "@nestjs/common";
import { ApiSecurity } from "@nestjs/swagger";
import type { Request } from "express";

export const IS_PUBLIC = Symbol("IS_PUBLIC");

export interface AuthenticatedRequest extends Request {
  /** Set by AuthGuard on every route that is not public. */
  auth?: { userId: string; token: string };
}

/** Opens a controller or route to requests without a token. */
export function Public() {
  return applyDecorators(SetMetadata(IS_PUBLIC, true), ApiSecurity({}));
}

function getRequestAuth(context: ExecutionContext) {
  return context.switchToHttp().getRequest<AuthenticatedRequest>().auth;
}

export const UserId = createParamDecorator((_, context) => getRequestAuth(context)?.userId);
export const BearerToken = createParamDecorator((_, context) => getRequestAuth(context)?.token);
