import { randomUUID } from "node:crypto";

import { Injectable } from "@nestjs/common";
import {
  CODE_LIFETIME_MINUTES,
  type CodeSentResponse,
  type ConfirmRequest,
  type ResetRequest,
  type SignInRequest,
  type SignInResponse,
  type SignUpCodeRequest,
} from "@sumizora/core";

import { AccountStore, type StoredAccount } from "../accounts/account.store.ts";
import { hashSecret, verifySecret } from "../hashing.ts";
import { ApiError } from "../http/api-error.ts";
import { AuthLimits } from "../rate-limits/auth-limits.ts";
import {
  createExistingAccountMail,
  createResetMail,
  createUnknownAccountMail,
  createWelcomeMail,
} from "./auth-mail.ts";
import { CodeService, generateCode } from "./codes/code.service.ts";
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
    private readonly limits: AuthLimits,
  ) {}

  /** The password is only validated here. It is stored when it arrives again with the code. */
  async requestSignUp({ email, password }: SignUpCodeRequest, source: string) {
    if (password) assertUncommonPassword(password, email);
    const requester = { email, source };
    await this.limits.limitMail(requester, async () => {
      const account = await this.accountStore.findByEmail(email);
      const code = generateCode();
      const mail = account ? createExistingAccountMail(code) : createWelcomeMail(code);
      await this.codeService.issueCode(requester, code, mail);
    });
    return CODE_SENT_RESPONSE;
  }

  async requestReset({ email }: ResetRequest, source: string) {
    const requester = { email, source };
    await this.limits.limitMail(requester, async () => {
      const account = await this.accountStore.findByEmail(email);
      // No input matches a UUID, but a guess at it takes as long as one at a real code.
      const code = account ? generateCode() : randomUUID();
      const mail = account ? createResetMail(code) : createUnknownAccountMail();
      await this.codeService.issueCode(requester, code, mail);
    });
    return CODE_SENT_RESPONSE;
  }

  /** Completes a sign-up or a reset: both prove control of the mailbox, then set the password. */
  async confirmCode({ email, code, password }: ConfirmRequest, source: string) {
    assertUncommonPassword(password, email);
    const requester = { email, source };
    const passwordHash = await this.limits.limitCodeCheck(requester, () =>
      this.codeService.redeemCode(requester, code, password),
    );
    if (!passwordHash) throw ApiError.forField("invalid_code", "code");
    await this.limits.resetAddress(email);
    return this.setPasswordAndSignIn(email, passwordHash);
  }

  /** Creates the account if `email` has none. The caller must have verified the address. */
  async setPasswordAndSignIn(email: string, passwordHash: string): Promise<SignInResponse> {
    const account = { id: randomUUID(), email, passwordHash, createdAt: new Date() };
    return this.createSignInResponse(await this.accountStore.saveCredentials(account));
  }

  async signIn({ email, password }: SignInRequest, source: string): Promise<SignInResponse> {
    const account = await this.limits.limitPasswordCheck({ email, source }, async () => {
      const stored = await this.accountStore.findByEmail(email);
      const passwordHash = stored?.passwordHash ?? (await this.dummyPasswordHash);
      return (await verifySecret(passwordHash, password)) ? stored : null;
    });
    if (!account) throw new ApiError("invalid_credentials");
    return this.createSignInResponse(account);
  }

  /** Deletes the codes and the rate limit counters that are keyed by `email`. */
  async deleteAddressRecords(email: string): Promise<void> {
    await this.codeService.revokeCodes(email);
    await this.limits.resetAddress(email);
  }

  private async createSignInResponse(account: StoredAccount): Promise<SignInResponse> {
    return {
      token: await this.tokenService.issueToken(account),
      user: { id: account.id, email: account.email, createdAt: account.createdAt.toISOString() },
    };
  }
}
