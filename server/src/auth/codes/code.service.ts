import { randomInt } from "node:crypto";

import { Injectable } from "@nestjs/common";
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from "@sumizora/core";

import { hashKey, hashSecret, verifySecret } from "../../hashing.ts";
import { type Mail, Mailer } from "../../mail/mailer.ts";
import type { Requester } from "../../rate-limits/auth-limits.ts";
import { addMinutes } from "../../time.ts";
import { CodeStore, type StoredCode } from "./code.store.ts";

/** Nobody else can spend the requester's tries. The shared ones allow for a change of network. */
const INITIAL_ATTEMPTS = { sourceAttempts: 5, sharedAttempts: 5 };

export function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
}

/** An address has one code for each source, so a stranger's request never voids the owner's. */
@Injectable()
export class CodeService {
  constructor(
    private readonly codeStore: CodeStore,
    private readonly mailer: Mailer,
  ) {}

  /** Stores `code` only once `mail` is sent, so that a failure leaves the earlier code valid. */
  async issueCode(requester: Requester, code: string, mail: Mail): Promise<void> {
    const codeHash = await hashSecret(code);
    await this.mailer.sendMail(requester.email, mail);
    await this.codeStore.saveCode({
      ...hashRequester(requester),
      ...INITIAL_ATTEMPTS,
      codeHash,
      passwordHash: null,
      expiresAt: addMinutes(new Date(), CODE_LIFETIME_MINUTES),
    });
  }

  /**
   * Returns the hash of `password`, or null if `code` is not valid. A redeemed code stays valid for
   * that password alone, so that a client whose response was lost can repeat its request.
   */
  async redeemCode(requester: Requester, code: string, password: string): Promise<string | null> {
    const stored = await this.findMatchingCode(requester, code);
    if (!stored) return null;
    if (stored.passwordHash) {
      return (await verifySecret(stored.passwordHash, password)) ? stored.passwordHash : null;
    }
    const redeemed = { ...stored, ...INITIAL_ATTEMPTS, passwordHash: await hashSecret(password) };
    if (await this.codeStore.saveRedeemedCode(redeemed)) return redeemed.passwordHash;
    // A concurrent request redeemed or replaced the code. It may have sent the same password.
    return this.redeemCode(requester, code, password);
  }

  revokeCodes(email: string): Promise<void> {
    return this.codeStore.deleteCodes(hashKey(email));
  }

  /** Each try is claimed before its comparison, so parallel guesses cannot exceed the limit. */
  private async findMatchingCode(requester: Requester, code: string): Promise<StoredCode | null> {
    const { emailHash, sourceHash } = hashRequester(requester);
    for (const stored of await this.codeStore.listUnexpiredCodes(emailHash, new Date())) {
      const counter = stored.sourceHash === sourceHash ? "sourceAttempts" : "sharedAttempts";
      const isClaimed = await this.codeStore.claimAttempt(stored, counter);
      if (isClaimed && (await verifySecret(stored.codeHash, code))) return stored;
    }
    return null;
  }
}

function hashRequester({ email, source }: Requester) {
  return { emailHash: hashKey(email), sourceHash: hashKey(`${email} ${source}`) };
}
