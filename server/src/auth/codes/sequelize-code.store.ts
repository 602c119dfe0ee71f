import { Injectable } from "@nestjs/common";
import { literal, Op } from "sequelize";

import { CodeModel } from "./code.model.ts";
import type { CodeStore, StoredCode } from "./code.store.ts";

@Injectable()
export class SequelizeCodeStore implements CodeStore {
  async saveCode(code: StoredCode): Promise<void> {
    await CodeModel.upsert(code);
  }

  async claimAttempt(emailHash: string, now: Date): Promise<string | null> {
    const [, [code]] = await CodeModel.update(
      { remainingAttempts: literal("remaining_attempts - 1") },
      {
        where: { emailHash, remainingAttempts: { [Op.gt]: 0 }, expiresAt: { [Op.gt]: now } },
        returning: true,
      },
    );
    return code?.codeHash ?? null;
  }

  async deleteCode(key: { emailHash: string; codeHash?: string }): Promise<boolean> {
    return (await CodeModel.destroy({ where: key })) > 0;
  }

  async deleteExpired(now: Date): Promise<void> {
    await CodeModel.destroy({ where: { expiresAt: { [Op.lte]: now } } });
  }
}
