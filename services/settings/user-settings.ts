import {
  createEdit,
  DEFAULT_DAILY_SIZE,
  mergeSettingEdits,
  settingEditsSchema,
  type SettingEdits,
  type Settings,
} from "@sumizora/core";
import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

import type { UserContext } from "@/services/account/user-context";
import { STORAGE_FULL_MESSAGE } from "@/services/storage/device-storage";

const SETTINGS_KEY = "settings";

export function createUserSettings(
  { ports, api, storage, requestSync }: UserContext,
  hasSynced: () => boolean,
) {
  const store = createStore(readSettings);

  function readEdits(): SettingEdits {
    return storage.account.read(SETTINGS_KEY, settingEditsSchema) ?? {};
  }

  function readSettings(): Settings {
    const edits = readEdits();
    return {
      dailySize: edits.dailySize?.value ?? DEFAULT_DAILY_SIZE,
      writingEnabled: edits.writingEnabled?.value ?? true,
      guideAlwaysShown: edits.guideAlwaysShown?.value ?? false,
      romajiEnabled: edits.romajiEnabled?.value ?? false,
      timeZone: edits.timeZone?.value ?? ports.clock.getTimeZone(),
    };
  }

  function publishSettings() {
    const settings = readSettings();
    if (!shallow(settings, store.getState())) store.setState(settings);
  }

  function saveEdits(edits: SettingEdits): boolean {
    const isSaved = storage.account.write(SETTINGS_KEY, mergeSettingEdits(readEdits(), edits));
    publishSettings();
    return isSaved;
  }

  /**
   * The session size is stepped from the value on screen. Before the first sync that may be the
   * default, so the edit is dated to supersede only what this device has seen.
   */
  function getEditTime(name: keyof Settings): number {
    return name === "dailySize" && !hasSynced() ? 0 : ports.clock.now();
  }

  /** Returns false when the device is full. Throws for a value outside the contract. */
  function updateSettings(changes: Partial<Settings>): boolean {
    const previousEdits = readEdits();
    // An edit that changes nothing would still supersede a newer one from another device.
    const entries = (Object.keys(changes) as (keyof Settings)[])
      .filter((name) => changes[name] !== previousEdits[name]?.value)
      .map((name) => [name, createEdit(changes[name], getEditTime(name), previousEdits[name])]);
    const isSaved = saveEdits(settingEditsSchema.parse(Object.fromEntries(entries)));
    if (isSaved) requestSync("settings");
    else ports.showToast({ message: STORAGE_FULL_MESSAGE });
    return isSaved;
  }

  async function sync() {
    const serverEdits = await api.mergeSettings(readEdits());
    saveEdits(serverEdits);
    if (serverEdits.timeZone) return;
    // The account's first device supplies the zone, with a timestamp that any choice supersedes.
    saveEdits(await api.mergeSettings({ timeZone: createEdit(ports.clock.getTimeZone(), 0) }));
  }

  return { store, updateSettings, sync };
}
