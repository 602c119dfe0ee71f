import { Injectable } from "@nestjs/common";
import { Op, QueryTypes } from "sequelize";
import { Sequelize } from "sequelize-typescript";

import { RevokedTokenModel } from "../auth/tokens/revoked-token.model.ts";
import { TokenModel } from "../auth/tokens/token.model.ts";
import { SYNC_COLLECTIONS, SyncHeadModel } from "../sync/sync-head.model.ts";
import { EMPTY_HEAD } from "../sync/sync-store.ts";
import {
  AccountNotFoundError,
  type AccountStore,
  type NewDeletionRequest,
  type StoredAccount,
} from "./account.store.ts";
import { DeletionRequestModel } from "./deletion-request.model.ts";
import { UserModel } from "./user.model.ts";

const UPSERT_USER_SQL = `
  INSERT INTO users (id, email, password_hash, created_at)
  VALUES ($id, $email, $passwordHash, $createdAt)
  ON CONFLICT (email) DO UPDATE SET password_hash = excluded.password_hash
  WHERE users.password_hash <> excluded.password_hash
  RETURNING id`;

const REVOKE_TOKENS_SQL = `
  WITH revoked AS (DELETE FROM tokens WHERE user_id = $userId RETURNING *)
  INSERT INTO revoked_tokens SELECT token_hash, user_id, expires_at FROM revoked`;

@Injectable()
export class SequelizeAccountStore implements AccountStore {
  constructor(private readonly sequelize: Sequelize) {}

  findById(id: string): Promise<StoredAccount | null> {
    return UserModel.findByPk(id, { raw: true });
  }

  findByEmail(email: string): Promise<StoredAccount | null> {
    return UserModel.findOne({ where: { email }, raw: true });
  }

  saveCredentials(account: StoredAccount): Promise<StoredAccount> {
    return this.sequelize.transaction(async (transaction) => {
      const changedRows = await this.sequelize.query(UPSERT_USER_SQL, {
        bind: { ...account },
        type: QueryTypes.SELECT,
        transaction,
      });
      const user = await UserModel.findOne({
        where: { email: account.email },
        raw: true,
        rejectOnEmpty: true,
        transaction,
      });
      const userId = user.id;
      if (userId === account.id) {
        const heads = SYNC_COLLECTIONS.map((collection) => ({ userId, collection, ...EMPTY_HEAD }));
        await SyncHeadModel.bulkCreate(heads, { transaction });
      } else if (changedRows.length > 0) {
        await this.sequelize.query(REVOKE_TOKENS_SQL, { bind: { userId }, transaction });
      }
      return user;
    });
  }

  deleteAccount(userId: string, request: NewDeletionRequest): Promise<void> {
    return this.sequelize.transaction(async (transaction) => {
      // Uploads lock a sync head and then the user. The same order here prevents a deadlock.
      await SyncHeadModel.destroy({ where: { userId }, transaction });
      const user = await UserModel.findByPk(userId, { lock: true, transaction });
      if (!user) throw new AccountNotFoundError();

      const tokens = await TokenModel.findAll({ where: { userId }, transaction });
      const revokedTokens = await RevokedTokenModel.findAll({ where: { userId }, transaction });
      const tokenHashes = [...tokens, ...revokedTokens].map((token) => token.tokenHash);
      await DeletionRequestModel.create({ ...request, tokenHashes }, { transaction });
      await user.destroy({ transaction });
    });
  }

  async hasDeletionRequest(tokenHash: string): Promise<boolean> {
    const where = { tokenHashes: { [Op.contains]: [tokenHash] } };
    return (await DeletionRequestModel.count({ where })) > 0;
  }

  async deleteExpiredRequests(now: Date): Promise<void> {
    await DeletionRequestModel.destroy({ where: { expiresAt: { [Op.lte]: now } } });
  }
}
