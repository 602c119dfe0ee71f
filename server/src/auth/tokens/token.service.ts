import { randomBytes } from "node:crypto";

import { Injectable } from "@nestjs/common";

import { AccountStore, type StoredAccount } from "../../accounts/account.store.ts";
import { hashKey } from "../../hashing.ts";
import { ApiError } from "../../http/api-error.ts";
import { addDays, addMinutes } from "../../time.ts";
import { TokenStore } from "./token.store.ts";

const TOKEN_BYTE_COUNT = 32;
const MAX_IDLE_DAYS = 180;
const EXTENSION_INTERVAL_MINUTES = 60;

@Injectable()
export class TokenService {
  constructor(
    private readonly tokenStore: TokenStore,
    private readonly accountStore: AccountStore,
  ) {}

  async issueToken({ id: userId, passwordHash }: StoredAccount): Promise<string> {
    const token = randomBytes(TOKEN_BYTE_COUNT).toString("base64url");
    const isInserted = await this.tokenStore.insertToken(
      { tokenHash: hashKey(token), userId, expiresAt: addDays(new Date(), MAX_IDLE_DAYS) },
      passwordHash,
    );
    if (!isInserted) throw new ApiError("invalid_credentials");
    return token;
  }

  /** Returns the id of the token's user, and restarts the token's idle period. */
  async authenticateToken(token: string): Promise<string> {
    const now = new Date();
    const tokenHash = hashKey(token);
    const stored = await this.tokenStore.findToken(tokenHash);
    if (!stored || stored.expiresAt <= now) {
      const isDeleted = await this.accountStore.hasDeletionRequest(tokenHash);
      throw new ApiError(isDeleted ? "account_deleted" : "unauthorized");
    }

    // Extending at intervals avoids a database write on most requests.
    const expiresAt = addDays(now, MAX_IDLE_DAYS);
    if (expiresAt > addMinutes(stored.expiresAt, EXTENSION_INTERVAL_MINUTES)) {
      await this.tokenStore.extendToken(tokenHash, expiresAt);
    }
    return stored.userId;
  }

  revokeToken(token: string): Promise<void> {
    return this.tokenStore.deleteToken(hashKey(token));
  }
}
