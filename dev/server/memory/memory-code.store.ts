import { Injectable } from "@nestjs/common";
import type { CodeStore, StoredCode } from "@sumizora/server/auth/codes/code.store.ts";

import { deleteExpiredRows, MemoryDatabase } from "./memory-database.ts";

@Injectable()
export class MemoryCodeStore implements CodeStore {
  constructor(private readonly database: MemoryDatabase) {}

  async saveCode(code: StoredCode) {
    this.database.tables.codes.set(code.emailHash, code);
    this.database.scheduleSave();
  }

  async claimAttempt(emailHash: string, now: Date) {
    const code = this.database.tables.codes.get(emailHash);
    if (!code || code.remainingAttempts === 0 || code.expiresAt <= now) return null;
    code.remainingAttempts--;
    this.database.scheduleSave();
    return code.codeHash;
  }

  async deleteCode({ emailHash, codeHash }: { emailHash: string; codeHash?: string }) {
    const { codes } = this.database.tables;
    if (codeHash && codes.get(emailHash)?.codeHash !== codeHash) return false;
    this.database.scheduleSave();
    return codes.delete(emailHash);
  }

  async deleteExpired(now: Date) {
    deleteExpiredRows(this.database.tables.codes, now);
  }
}
