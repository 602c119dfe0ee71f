import { Body, Controller, Post, UseGuards } from "@nestjs/common";
import {
  codeSentResponseSchema,
  type ConfirmRequest,
  confirmRequestSchema,
  type ResetRequest,
  resetRequestSchema,
  type SignInRequest,
  signInRequestSchema,
  signInResponseSchema,
  type SignUpRequest,
  signUpRequestSchema,
} from "@sumizora/core";

import { Operation } from "../http/operation.decorator.ts";
import { IpRateLimitGuard } from "../rate-limits/ip-rate-limit.guard.ts";
import { BearerToken, Public } from "./auth.decorators.ts";
import { AuthService } from "./auth.service.ts";
import { TokenService } from "./tokens/token.service.ts";

@Controller("auth")
export class AuthController {
  constructor(
    private readonly authService: AuthService,
    private readonly tokenService: TokenService,
  ) {}

  @Post("signup")
  @Public()
  @UseGuards(IpRateLimitGuard)
  @Operation({ summary: "Mail a sign-up code", response: codeSentResponseSchema, status: 202 })
  requestSignUp(@Body({ schema: signUpRequestSchema }) request: SignUpRequest) {
    return this.authService.requestSignUp(request);
  }

  @Post("reset")
  @Public()
  @UseGuards(IpRateLimitGuard)
  @Operation({ summary: "Mail a reset code", response: codeSentResponseSchema, status: 202 })
  requestReset(@Body({ schema: resetRequestSchema }) request: ResetRequest) {
    return this.authService.requestReset(request);
  }

  @Post("confirm")
  @Public()
  @UseGuards(IpRateLimitGuard)
  @Operation({ summary: "Redeem a code to set the password", response: signInResponseSchema })
  confirmCode(@Body({ schema: confirmRequestSchema }) request: ConfirmRequest) {
    return this.authService.confirmCode(request);
  }

  @Post("signin")
  @Public()
  @UseGuards(IpRateLimitGuard)
  @Operation({ summary: "Sign in with a password", response: signInResponseSchema })
  signIn(@Body({ schema: signInRequestSchema }) request: SignInRequest) {
    return this.authService.signIn(request);
  }

  @Post("signout")
  @Operation({ summary: "Revoke the request's token" })
  signOut(@BearerToken() token: string) {
    return this.tokenService.revokeToken(token);
  }
}
