import { Module } from "@nestjs/common";

import { AuthLimits } from "./auth-limits.ts";
import { RateLimiter } from "./rate-limiter.ts";

@Module({ providers: [AuthLimits, RateLimiter], exports: [AuthLimits] })
export class RateLimitsModule {}
