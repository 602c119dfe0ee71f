import { Injectable } from "@nestjs/common";
import { mergeSettingEdits, type SettingEdits } from "@sumizora/core";
import { Sequelize } from "sequelize-typescript";

import { AccountNotFoundError } from "../accounts/account.store.ts";
import { UserModel } from "../accounts/user.model.ts";
import type { SettingsStore } from "./settings.store.ts";

@Injectable()
export class SequelizeSettingsStore implements SettingsStore {
  constructor(private readonly sequelize: Sequelize) {}

  async getSettings(userId: string): Promise<SettingEdits> {
    const user = await UserModel.findByPk(userId, { attributes: ["settings"], raw: true });
    if (!user) throw new AccountNotFoundError();
    return user.settings;
  }

  mergeSettings(userId: string, edits: SettingEdits): Promise<SettingEdits> {
    return this.sequelize.transaction(async (transaction) => {
      const lock = transaction.LOCK.NO_KEY_UPDATE;
      const user = await UserModel.findByPk(userId, { lock, transaction });
      if (!user) throw new AccountNotFoundError();
      await user.update({ settings: mergeSettingEdits(user.settings, edits) }, { transaction });
      return user.settings;
    });
  }
}
