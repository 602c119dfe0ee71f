import type { z } from "zod";

/** Returns undefined when `text` is missing, is not JSON or does not match `schema`. */
export function parseJson<Value>(
  text: string | undefined,
  schema: z.ZodType<Value>,
): Value | undefined {
  if (text === undefined) return undefined;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
