import { Injectable } from "@nestjs/common";
import type { StoredToken, TokenStore } from "@sumizora/server/auth/tokens/token.store.ts";

import { deleteExpiredRows, MemoryDatabase } from "./memory-database.ts";

@Injectable()
export class MemoryTokenStore implements TokenStore {
  constructor(private readonly database: MemoryDatabase) {}

  async insertToken(token: StoredToken, passwordHash: string) {
    const { users, tokens } = this.database.tables;
    if (users.get(token.userId)?.account.passwordHash !== passwordHash) return false;
    tokens.set(token.tokenHash, token);
    this.database.scheduleSave();
    return true;
  }

  async findToken(tokenHash: string) {
    return this.database.tables.tokens.get(tokenHash) ?? null;
  }

  async extendToken(tokenHash: string, expiresAt: Date) {
    const token = this.database.tables.tokens.get(tokenHash);
    if (token) token.expiresAt = expiresAt;
    this.database.scheduleSave();
  }

  async deleteToken(tokenHash: string) {
    this.database.tables.tokens.delete(tokenHash);
    this.database.scheduleSave();
  }

  async deleteExpired(now: Date) {
    deleteExpiredRows(this.database.tables.tokens, now);
  }
}
