import { Injectable } from "@nestjs/common";
import { Op, QueryTypes } from "sequelize";
import { Sequelize } from "sequelize-typescript";

import { UserModel } from "../../accounts/user.model.ts";
import { RevokedTokenModel } from "./revoked-token.model.ts";
import { TokenModel } from "./token.model.ts";
import type { StoredToken, TokenStore } from "./token.store.ts";

// Every authenticated request runs this, so it skips the model's query generation.
const FIND_TOKEN_SQL = `
  SELECT token_hash AS "tokenHash", user_id AS "userId", expires_at AS "expiresAt"
  FROM tokens WHERE token_hash = $tokenHash`;

@Injectable()
export class SequelizeTokenStore implements TokenStore {
  constructor(private readonly sequelize: Sequelize) {}

  insertToken(token: StoredToken, passwordHash: string): Promise<boolean> {
    return this.sequelize.transaction(async (transaction) => {
      const user = await UserModel.findOne({
        where: { id: token.userId, passwordHash },
        lock: transaction.LOCK.SHARE,
        transaction,
      });
      if (user) await TokenModel.create(token, { transaction });
      return user !== null;
    });
  }

  findToken(tokenHash: string): Promise<StoredToken | null> {
    return this.sequelize.query<StoredToken>(FIND_TOKEN_SQL, {
      bind: { tokenHash },
      type: QueryTypes.SELECT,
      plain: true,
    });
  }

  async extendToken(tokenHash: string, expiresAt: Date): Promise<void> {
    await TokenModel.update({ expiresAt }, { where: { tokenHash } });
  }

  async deleteToken(tokenHash: string): Promise<void> {
    await TokenModel.destroy({ where: { tokenHash } });
  }

  async deleteExpired(now: Date): Promise<void> {
    const where = { expiresAt: { [Op.lte]: now } };
    await TokenModel.destroy({ where });
    await RevokedTokenModel.destroy({ where });
  }
}
