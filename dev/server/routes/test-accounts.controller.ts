import { randomUUID } from "node:crypto";

import { Body, Controller, Ip, Post } from "@nestjs/common";
import {
  emailSchema,
  newPasswordSchema,
  signInResponseSchema,
  type SignUpRequest,
} from "@sumizora/core";
import { AccountStore } from "@sumizora/server/accounts/account.store.ts";
import { Public } from "@sumizora/server/auth/auth.decorators.ts";
import { AuthService } from "@sumizora/server/auth/auth.service.ts";
import { hashSecret } from "@sumizora/server/hashing.ts";
import { ApiError } from "@sumizora/server/http/api-error.ts";
import { Operation } from "@sumizora/server/http/operation.decorator.ts";
import { z } from "zod";

const LOOPBACK_IPS = ["127.0.0.1", "::1", "::ffff:127.0.0.1"];

const requestSchema = z
  .object({
    email: emailSchema.default(() => `learner-${randomUUID().slice(0, 8)}@sumizora.test`),
    password: newPasswordSchema.default(() => randomUUID()),
  })
  .prefault({});

const responseSchema = signInResponseSchema.extend({ password: z.string() });

@Controller("dev/accounts")
@Public()
export class TestAccountsController {
  constructor(
    private readonly accountStore: AccountStore,
    private readonly authService: AuthService,
  ) {}

  @Post()
  @Operation({ summary: "Create a confirmed account without a code", response: responseSchema })
  async createAccount(
    @Body({ schema: requestSchema }) { email, password }: SignUpRequest,
    @Ip() clientIp: string,
  ) {
    // The server listens on every interface for phones, and this route can claim any address.
    if (!LOOPBACK_IPS.includes(clientIp)) throw new ApiError("not_found");
    if (await this.accountStore.findByEmail(email)) {
      throw ApiError.forField("invalid_request", "email", "That address has an account.");
    }
    const passwordHash = await hashSecret(password);
    return { ...(await this.authService.setPasswordAndSignIn(email, passwordHash)), password };
  }
}
