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
  type SignUpCodeRequest,
  signUpCodeRequestSchema,
} from "@sumizora/core";

import { Operation } from "../http/operation.decorator.ts";
import { IpRateLimitGuard } from "../rate-limits/ip-rate-limit.guard.ts";
import { RequestSource } from "../rate-limits/request-source.ts";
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
  requestSignUp(
    @Body({ schema: signUpCodeRequestSchema }) request: SignUpCodeRequest,
    @RequestSource() source: string,
  ) {
    return this.authService.requestSignUp(request, source);
  }

  @Post("reset")
  @Public()
  @UseGuards(IpRateLimitGuard)
  @Operation({ summary: "Mail a reset code", response: codeSentResponseSchema, status: 202 })
  requestReset(
    @Body({ schema: resetRequestSchema }) request: ResetRequest,
    @RequestSource() source: string,
  ) {
    return this.authService.requestReset(request, source);
  }

  @Post("confirm")
  @Public()
  @UseGuards(IpRateLimitGuard)
  @Operation({ summary: "Redeem a code to set the password", response: signInResponseSchema })
  confirmCode(
    @Body({ schema: confirmRequestSchema }) request: ConfirmRequest,
    @RequestSource() source: string,
  ) {
    return this.authService.confirmCode(request, source);
  }

  @Post("signin")
  @Public()
  @UseGuards(IpRateLimitGuard)
  @Operation({ summary: "Sign in with a password", response: signInResponseSchema })
  signIn(
    @Body({ schema: signInRequestSchema }) request: SignInRequest,
    @RequestSource() source: string,
  ) {
    return this.authService.signIn(request, source);
  }

  @Post("signout")
  @Operation({ summary: "Revoke the request's token" })
  signOut(@BearerToken() token: string) {
    return this.tokenService.revokeToken(token);
  }
}
