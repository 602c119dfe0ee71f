import { randomInt, randomUUID } from "node:crypto";

import { Injectable } from "@nestjs/common";
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from "@sumizora/core";

import { hashKey, hashSecret, verifySecret } from "../../hashing.ts";
import { ApiError } from "../../http/api-error.ts";
import { addMinutes } from "../../time.ts";
import { CodeStore } from "./code.store.ts";

const MAX_CODE_ATTEMPTS = 5;

@Injectable()
export class CodeService {
  constructor(private readonly codeStore: CodeStore) {}

  async issueCode(email: string): Promise<string> {
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
    await this.saveCode(email, code);
    return code;
  }

  /** Stores a code that no input matches, so that a guess takes as long as against a real one. */
  issueDummyCode(email: string): Promise<void> {
    return this.saveCode(email, randomUUID());
  }

  /** The attempt is claimed before the comparison, so parallel guesses cannot exceed the limit. */
  async redeemCode(email: string, code: string): Promise<void> {
    const emailHash = hashKey(email);
    const codeHash = await this.codeStore.claimAttempt(emailHash, new Date());
    const isRedeemed =
      codeHash !== null &&
      (await verifySecret(codeHash, code)) &&
      (await this.codeStore.deleteCode({ emailHash, codeHash }));
    if (!isRedeemed) throw ApiError.forField("invalid_code", "code");
  }

  async revokeCode(email: string): Promise<void> {
    await this.codeStore.deleteCode({ emailHash: hashKey(email) });
  }

  private async saveCode(email: string, code: string): Promise<void> {
    await this.codeStore.saveCode({
      emailHash: hashKey(email),
      codeHash: await hashSecret(code),
      remainingAttempts: MAX_CODE_ATTEMPTS,
      expiresAt: addMinutes(new Date(), CODE_LIFETIME_MINUTES),
    });
  }
}
