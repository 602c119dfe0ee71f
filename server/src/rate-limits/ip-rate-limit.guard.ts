import { type CanActivate, type ExecutionContext, Injectable } from "@nestjs/common";

import { AuthLimits } from "./auth-limits.ts";
import { getRequestSource } from "./request-source.ts";

@Injectable()
export class IpRateLimitGuard implements CanActivate {
  constructor(private readonly limits: AuthLimits) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    await this.limits.countRequest(getRequestSource(context));
    return true;
  }
}
