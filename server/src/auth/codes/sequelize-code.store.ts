import { Injectable } from "@nestjs/common";
import { literal, Op } from "sequelize";

import { CodeModel } from "./code.model.ts";
import type { AttemptCounter, CodeStore, StoredCode } from "./code.store.ts";

const DECREMENTS = {
  sourceAttempts: literal("source_attempts - 1"),
  sharedAttempts: literal("shared_attempts - 1"),
};

@Injectable()
export class SequelizeCodeStore implements CodeStore {
  async saveCode(code: StoredCode): Promise<void> {
    await CodeModel.upsert(code);
  }

  listUnexpiredCodes(emailHash: string, now: Date): Promise<StoredCode[]> {
    return CodeModel.findAll({ where: { emailHash, expiresAt: { [Op.gt]: now } }, raw: true });
  }

  async claimAttempt({ emailHash, codeHash }: StoredCode, counter: AttemptCounter) {
    const [updatedCount] = await CodeModel.update(
      { [counter]: DECREMENTS[counter] },
      { where: { emailHash, codeHash, [counter]: { [Op.gt]: 0 } } },
    );
    return updatedCount > 0;
  }

  async saveRedeemedCode({ emailHash, codeHash, ...values }: StoredCode): Promise<boolean> {
    const where = { emailHash, codeHash, passwordHash: null };
    const [updatedCount] = await CodeModel.update(values, { where });
    if (updatedCount === 0) return false;
    await CodeModel.destroy({ where: { emailHash, codeHash: { [Op.ne]: codeHash } } });
    return true;
  }

  async deleteCodes(emailHash: string): Promise<void> {
    await CodeModel.destroy({ where: { emailHash } });
  }

  async deleteExpired(now: Date): Promise<void> {
    await CodeModel.destroy({ where: { expiresAt: { [Op.lte]: now } } });
  }
}
