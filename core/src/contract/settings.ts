import { z } from "zod";

import { createEditSchema, isLaterEdit } from "./edits.ts";
import { storableTextSchema } from "./text.ts";

export const MIN_DAILY_SIZE = 5;
export const MAX_DAILY_SIZE = 50;
export const DEFAULT_DAILY_SIZE = 15;

export const settingsSchema = z.object({
  dailySize: z.int().min(MIN_DAILY_SIZE).max(MAX_DAILY_SIZE),
  writingEnabled: z.boolean(),
  /** Writing cards keep their guide, instead of asking for the kanji from memory. */
  guideAlwaysShown: z.boolean(),
  romajiEnabled: z.boolean(),
  /** An IANA name, such as Europe/Berlin. */
  timeZone: storableTextSchema.min(1).max(64),
});

/** Each setting is versioned separately. A setting that was never edited is absent. */
export const settingEditsSchema = z
  .object({
    dailySize: createEditSchema(settingsSchema.shape.dailySize),
    writingEnabled: createEditSchema(settingsSchema.shape.writingEnabled),
    guideAlwaysShown: createEditSchema(settingsSchema.shape.guideAlwaysShown),
    romajiEnabled: createEditSchema(settingsSchema.shape.romajiEnabled),
    timeZone: createEditSchema(settingsSchema.shape.timeZone),
  } satisfies Record<keyof Settings, z.ZodType>)
  .partial();

export type Settings = z.infer<typeof settingsSchema>;
export type SettingEdits = z.infer<typeof settingEditsSchema>;

/** Keeps the later edit of each setting. The merge is commutative and idempotent. */
export function mergeSettingEdits(current: SettingEdits, incoming: SettingEdits): SettingEdits {
  const laterEntries = Object.entries(incoming).filter(
    ([name, edit]) => edit && isLaterEdit(edit, current[name as keyof Settings]),
  );
  return { ...current, ...Object.fromEntries(laterEntries) };
}
