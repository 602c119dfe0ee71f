import { Injectable } from "@nestjs/common";
import type {
  AccountStore,
  NewDeletionRequest,
  StoredAccount,
} from "@sumizora/server/accounts/account.store.ts";

import { createEmptyCollection } from "./memory-collection.ts";
import {
  deleteExpiredRows,
  deleteRows,
  MemoryDatabase,
  type UserRecord,
} from "./memory-database.ts";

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
    const storedUser = this.findUser(account.email);
    if (storedUser?.account.passwordHash === account.passwordHash) return storedUser.account;

    const user = storedUser ?? createUserRecord(account);
    user.account = { ...user.account, passwordHash: account.passwordHash };
    const { users, tokens, revokedTokens } = this.database.tables;
    users.set(user.account.id, user);
    for (const token of deleteRows(tokens, ({ userId }) => userId === user.account.id)) {
      revokedTokens.set(token.tokenHash, token);
    }
    this.database.saveNow();
    return user.account;
  }

  async deleteAccount(userId: string, request: NewDeletionRequest) {
    const { users, tokens, revokedTokens, deletionRequests } = this.database.tables;
    users.delete(this.database.getUser(userId).account.id);
    const tokenHashes = [tokens, revokedTokens]
      .flatMap((table) => deleteRows(table, (token) => token.userId === userId))
      .map((token) => token.tokenHash);
    deletionRequests.set(request.id, { ...request, tokenHashes });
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
}

function createUserRecord(account: StoredAccount): UserRecord {
  return {
    account,
    settings: {},
    entitlement: null,
    reviews: createEmptyCollection(),
  };
}
