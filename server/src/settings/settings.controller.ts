import { Body, Controller, Get, Patch } from "@nestjs/common";
import { type SettingEdits, settingEditsSchema } from "@sumizora/core";

import { UserId } from "../auth/auth.decorators.ts";
import { Operation } from "../http/operation.decorator.ts";
import { SettingsStore } from "./settings.store.ts";

@Controller("settings")
export class SettingsController {
  constructor(private readonly settingsStore: SettingsStore) {}

  @Get()
  @Operation({ summary: "Read the latest edit of each setting", response: settingEditsSchema })
  getSettings(@UserId() userId: string) {
    return this.settingsStore.getSettings(userId);
  }

  @Patch()
  @Operation({ summary: "Merge setting edits; the later edit wins", response: settingEditsSchema })
  mergeSettings(
    @UserId() userId: string,
    @Body({ schema: settingEditsSchema }) edits: SettingEdits,
  ) {
    return this.settingsStore.mergeSettings(userId, edits);
  }
}
