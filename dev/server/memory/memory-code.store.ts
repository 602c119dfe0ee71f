import { Injectable } from "@nestjs/common";
import type {
  AttemptCounter,
  CodeStore,
  StoredCode,
} from "@sumizora/server/auth/codes/code.store.ts";

import { deleteExpiredRows, deleteRows, MemoryDatabase } from "./memory-database.ts";

/** `sourceHash` covers the address too, so it is the table's key. */
@Injectable()
export class MemoryCodeStore implements CodeStore {
  constructor(private readonly database: MemoryDatabase) {}

  async saveCode(code: StoredCode) {
    this.database.tables.codes.set(code.sourceHash, code);
    this.database.scheduleSave();
  }

  async listUnexpiredCodes(emailHash: string, now: Date) {
    const codes = [...this.database.tables.codes.values()];
    return codes.filter((code) => code.emailHash === emailHash && code.expiresAt > now);
  }

  async claimAttempt({ sourceHash, codeHash }: StoredCode, counter: AttemptCounter) {
    const stored = this.database.tables.codes.get(sourceHash);
    if (stored?.codeHash !== codeHash || stored[counter] === 0) return false;
    stored[counter]--;
    this.database.scheduleSave();
    return true;
  }

  async saveRedeemedCode(code: StoredCode) {
    const { codes } = this.database.tables;
    const stored = codes.get(code.sourceHash);
    if (stored?.codeHash !== code.codeHash || stored.passwordHash) return false;
    deleteRows(codes, ({ emailHash }) => emailHash === code.emailHash);
    await this.saveCode(code);
    return true;
  }

  async deleteCodes(emailHash: string) {
    deleteRows(this.database.tables.codes, (code) => code.emailHash === emailHash);
    this.database.scheduleSave();
  }

  async deleteExpired(now: Date) {
    deleteExpiredRows(this.database.tables.codes, now);
  }
}
