import { storableTextSchema } from "./text.ts";

export const MAX_OWN_STORY_LENGTH = 500;

export const ownStoryTextSchema = storableTextSchema
  .trim()
  .min(1, "Write a few words first.")
  .max(MAX_OWN_STORY_LENGTH, `Keep your story to ${MAX_OWN_STORY_LENGTH} characters.`);
