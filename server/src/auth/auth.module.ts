import { Module } from "@nestjs/common";
import { APP_GUARD } from "@nestjs/core";

import { AccountRateLimitGuard } from "../rate-limits/account-rate-limit.guard.ts";
import { RateLimitsModule } from "../rate-limits/rate-limits.module.ts";
import { AuthController } from "./auth.controller.ts";
import { AuthGuard } from "./auth.guard.ts";
import { AuthService } from "./auth.service.ts";
import { CodeService } from "./codes/code.service.ts";
import { TokenService } from "./tokens/token.service.ts";

@Module({
  imports: [RateLimitsModule],
  controllers: [AuthController],
  providers: [
    AuthService,
    CodeService,
    TokenService,
    { provide: APP_GUARD, useClass: AuthGuard },
    // Global guards run in this order, and this one reads the user id that AuthGuard sets.
    { provide: APP_GUARD, useClass: AccountRateLimitGuard },
  ],
  exports: [AuthService],
})
export class AuthModule {}
