import { type CanActivate, type ExecutionContext, Injectable } from "@nestjs/common";
import { Reflector } from "@nestjs/core";

import { ApiError } from "../http/api-error.ts";
import { type AuthenticatedRequest, IS_PUBLIC } from "./auth.decorators.ts";
import { TokenService } from "./tokens/token.service.ts";

/** Requires a valid bearer token on every route that is not marked `@Public()`. */
@Injectable()
export class AuthGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly tokenService: TokenService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const targets = [context.getHandler(), context.getClass()];
    if (this.reflector.getAllAndOverride<boolean>(IS_PUBLIC, targets)) return true;

    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    if (!token) throw new ApiError("unauthorized");
    request.auth = { token, userId: await this.tokenService.authenticateToken(token) };
    return true;
  }
}
