import { Module } from "@nestjs/common";
import { APP_GUARD } from "@nestjs/core";

import { RateLimitsModule } from "../rate-limits/rate-limits.module.ts";
import { AuthController } from "./auth.controller.ts";
import { AuthGuard } from "./auth.guard.ts";
import { AuthService } from "./auth.service.ts";
import { CodeService } from "./codes/code.service.ts";
import { TokenService } from "./tokens/token.service.ts";

@Module({
  imports: [RateLimitsModule],
  controllers: [AuthController],
  providers: [AuthService, CodeService, TokenService, { provide: APP_GUARD, useClass: AuthGuard }],
  exports: [AuthService],
})
export class AuthModule {}
