import {
  type CallHandler,
  type ExecutionContext,
  Injectable,
  type NestInterceptor,
} from "@nestjs/common";
import type { AuthenticatedRequest } from "@sumizora/server/auth/auth.decorators.ts";
import { ApiError } from "@sumizora/server/http/api-error.ts";
import { NEVER } from "rxjs";

export const FAULTS = ["timeout", "401", "500"] as const;

type Fault = (typeof FAULTS)[number];

/** Fails one account's authenticated requests, so that parallel tests stay independent. */
@Injectable()
export class FaultInterceptor implements NestInterceptor {
  private readonly faultsByUserId = new Map<string, Fault | null>();

  setFault(userId: string, fault: Fault | null): void {
    this.faultsByUserId.set(userId, fault);
  }

  intercept(context: ExecutionContext, next: CallHandler) {
    const { auth, path } = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const fault = auth && !path.startsWith("/dev/") ? this.faultsByUserId.get(auth.userId) : null;
    if (fault === "timeout") return NEVER;
    if (fault === "401") throw new ApiError("unauthorized");
    if (fault === "500") throw new ApiError("internal_error");
    return next.handle();
  }
}
