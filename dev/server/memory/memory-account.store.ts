import { Injectable } from "@nestjs/common";
import type {
  AccountStore,
  NewDeletionRequest,
  StoredAccount,
} from "@sumizora/server/accounts/account.store.ts";

import { createEmptyCollection } from "./memory-collection.ts";
import { deleteExpiredRows, MemoryDatabase, type UserRecord } from "./memory-database.ts";

@Injectable()
export class MemoryAccountStore implements AccountStore {
  constructor(private readonly database: MemoryDatabase) {}

  async findById(id: string) {
    return this.database.tables.users.get(id)?.account ?? null;
  }

  async findByEmail(email: string) {
    return this.findUser(email)?.account ?? null;
  }

  async saveCredentials(account: StoredAccount) {
    const user = this.findUser(account.email) ?? createUserRecord(account);
    user.account = { ...user.account, passwordHash: account.passwordHash };
    this.database.tables.users.set(user.account.id, user);
    this.deleteTokens(user.account.id);
    this.database.saveNow();
    return user.account;
  }

  async deleteAccount(userId: string, request: NewDeletionRequest) {
    const { users, deletionRequests } = this.database.tables;
    users.delete(this.database.getUser(userId).account.id);
    deletionRequests.set(request.id, { ...request, tokenHashes: this.deleteTokens(userId) });
    this.database.saveNow();
  }

  async hasDeletionRequest(tokenHash: string) {
    const requests = [...this.database.tables.deletionRequests.values()];
    return requests.some((request) => request.tokenHashes.includes(tokenHash));
  }

  async deleteExpiredRequests(now: Date) {
    deleteExpiredRows(this.database.tables.deletionRequests, now);
  }

  private findUser(email: string) {
    return [...this.database.tables.users.values()].find((user) => user.account.email === email);
  }

  /** Returns the hashes of the deleted tokens. */
  private deleteTokens(userId: string): string[] {
    const { tokens } = this.database.tables;
    const tokenHashes = [...tokens.values()]
      .filter((token) => token.userId === userId)
      .map((token) => token.tokenHash);
    for (const tokenHash of tokenHashes) tokens.delete(tokenHash);
    return tokenHashes;
  }
}

function createUserRecord(account: StoredAccount): UserRecord {
  return {
    account,
    settings: {},
    entitlement: null,
    reviews: createEmptyCollection(),
  };
}
