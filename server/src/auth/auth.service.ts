import { randomUUID } from "node:crypto";

import { Injectable } from "@nestjs/common";
import {
  CODE_LIFETIME_MINUTES,
  type CodeSentResponse,
  type ConfirmRequest,
  type ResetRequest,
  type SignInRequest,
  type SignInResponse,
  type SignUpRequest,
} from "@sumizora/core";

import { AccountStore, type StoredAccount } from "../accounts/account.store.ts";
import { hashSecret, verifySecret } from "../hashing.ts";
import { ApiError } from "../http/api-error.ts";
import { Mailer } from "../mail/mailer.ts";
import { RateLimiter } from "../rate-limits/rate-limiter.ts";
import { ADDRESS_RULES, CODE_REQUEST_RULES, SIGN_IN_RULE } from "../rate-limits/rules.ts";
import {
  createExistingAccountMail,
  createResetMail,
  createUnknownAccountMail,
  createWelcomeMail,
} from "./auth-mail.ts";
import { CodeService } from "./codes/code.service.ts";
import { assertUncommonPassword } from "./password-policy.ts";
import { TokenService } from "./tokens/token.service.ts";

const CODE_SENT_RESPONSE: CodeSentResponse = { expiresInSeconds: CODE_LIFETIME_MINUTES * 60 };

/** Each method does the same work for known and unknown addresses, so timing reveals neither. */
@Injectable()
export class AuthService {
  private readonly dummyPasswordHash = hashSecret(randomUUID());

  constructor(
    private readonly accountStore: AccountStore,
    private readonly codeService: CodeService,
    private readonly tokenService: TokenService,
    private readonly rateLimiter: RateLimiter,
    private readonly mailer: Mailer,
  ) {}

  /** The password is only validated here. It is stored when it arrives again with the code. */
  async requestSignUp({ email, password }: SignUpRequest): Promise<CodeSentResponse> {
    assertUncommonPassword(password, email);
    await this.rateLimiter.enforceLimits(CODE_REQUEST_RULES, email);
    const account = await this.accountStore.findByEmail(email);
    const code = await this.codeService.issueCode(email);
    const mail = account ? createExistingAccountMail(code) : createWelcomeMail(code);
    await this.mailer.sendMail(email, mail);
    return CODE_SENT_RESPONSE;
  }

  async requestReset({ email }: ResetRequest): Promise<CodeSentResponse> {
    await this.rateLimiter.enforceLimits(CODE_REQUEST_RULES, email);
    if (await this.accountStore.findByEmail(email)) {
      await this.mailer.sendMail(email, createResetMail(await this.codeService.issueCode(email)));
    } else {
      await this.codeService.issueDummyCode(email);
      await this.mailer.sendMail(email, createUnknownAccountMail());
    }
    return CODE_SENT_RESPONSE;
  }

  /** Completes a sign-up or a reset: both prove control of the mailbox, then set the password. */
  async confirmCode({ email, code, password }: ConfirmRequest): Promise<SignInResponse> {
    assertUncommonPassword(password, email);
    await this.codeService.redeemCode(email, code);
    await this.rateLimiter.resetLimits(ADDRESS_RULES, email);
    return this.setPasswordAndSignIn(email, password);
  }

  /** Creates the account if `email` has none. The caller must have verified the address. */
  async setPasswordAndSignIn(email: string, password: string): Promise<SignInResponse> {
    const account = await this.accountStore.saveCredentials({
      id: randomUUID(),
      email,
      passwordHash: await hashSecret(password),
      createdAt: new Date(),
    });
    return this.createSignInResponse(account);
  }

  async signIn({ email, password }: SignInRequest): Promise<SignInResponse> {
    await this.rateLimiter.enforceLimits([SIGN_IN_RULE], email);
    const account = await this.accountStore.findByEmail(email);
    const passwordHash = account?.passwordHash ?? (await this.dummyPasswordHash);
    const isPasswordValid = await verifySecret(passwordHash, password);
    if (!account || !isPasswordValid) throw new ApiError("invalid_credentials");
    await this.rateLimiter.resetLimits([SIGN_IN_RULE], email);
    return this.createSignInResponse(account);
  }

  /** Deletes the pending code and the rate limit counters that are keyed by `email`. */
  async deleteAddressRecords(email: string): Promise<void> {
    await this.codeService.revokeCode(email);
    await this.rateLimiter.resetLimits(ADDRESS_RULES, email);
  }

  private async createSignInResponse(account: StoredAccount): Promise<SignInResponse> {
    return {
      token: await this.tokenService.issueToken(account),
      user: { id: account.id, email: account.email, createdAt: account.createdAt.toISOString() },
    };
  }
}
