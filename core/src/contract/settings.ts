import { z } from "zod";

export const MIN_DAILY_SIZE = 5;
export const MAX_DAILY_SIZE = 50;
export const DEFAULT_DAILY_SIZE = 15;

export const settingsSchema = z.object({
  dailySize: z.int().min(MIN_DAILY_SIZE).max(MAX_DAILY_SIZE),
  writingEnabled: z.boolean(),
  romajiEnabled: z.boolean(),
  /** An IANA name, such as Europe/Berlin. */
  timeZone: z.string().min(1).max(64),
});

export type Settings = z.infer<typeof settingsSchema>;
