import { type CanActivate, type ExecutionContext, Inject, Injectable } from "@nestjs/common";
import { MS_PER_MINUTE } from "@sumizora/core";

import type { AuthenticatedRequest } from "../auth/auth.decorators.ts";
import { SERVER_CONFIG, type ServerConfig } from "../config/server-config.ts";
import { createRateLimitError } from "./rate-limiter.ts";

/**
 * Limits each account's requests per clock minute. The counters are per instance: they protect its
 * capacity, not a secret, and a shared counter would add a database write to every request.
 */
@Injectable()
export class AccountRateLimitGuard implements CanActivate {
  private readonly hitCountsByUserId = new Map<string, number>();
  private windowEndMs = 0;

  constructor(@Inject(SERVER_CONFIG) private readonly config: ServerConfig) {}

  canActivate(context: ExecutionContext): boolean {
    const { auth } = context.switchToHttp().getRequest<AuthenticatedRequest>();
    if (!auth) return true;

    const now = new Date();
    const windowEndMs = (Math.floor(now.getTime() / MS_PER_MINUTE) + 1) * MS_PER_MINUTE;
    if (windowEndMs !== this.windowEndMs) this.hitCountsByUserId.clear();
    this.windowEndMs = windowEndMs;

    const hitCount = (this.hitCountsByUserId.get(auth.userId) ?? 0) + 1;
    this.hitCountsByUserId.set(auth.userId, hitCount);
    if (hitCount > this.config.ACCOUNT_RATE_LIMIT) {
      throw createRateLimitError(now, new Date(windowEndMs));
    }
    return true;
  }
}
