import { Injectable } from "@nestjs/common";
import { mergeSettingEdits, type SettingEdits } from "@sumizora/core";
import type { SettingsStore } from "@sumizora/server/settings/settings.store.ts";

import { MemoryDatabase } from "./memory-database.ts";

@Injectable()
export class MemorySettingsStore implements SettingsStore {
  constructor(private readonly database: MemoryDatabase) {}

  async getSettings(userId: string) {
    return this.database.getUser(userId).settings;
  }

  async mergeSettings(userId: string, edits: SettingEdits) {
    const user = this.database.getUser(userId);
    user.settings = mergeSettingEdits(user.settings, edits);
    this.database.scheduleSave();
    return user.settings;
  }
}
