import type { SettingEdits } from "@sumizora/core";

export abstract class SettingsStore {
  abstract getSettings(userId: string): Promise<SettingEdits>;

  /** Atomically applies `mergeSettingEdits`, and returns the result. */
  abstract mergeSettings(userId: string, edits: SettingEdits): Promise<SettingEdits>;
}
