import { readFileSync } from "node:fs";

import { z } from "zod";

const loginSchema = z.object({ email: z.string(), password: z.string(), note: z.string() });

export type Login = z.infer<typeof loginSchema>;

/** Returns the new learner, the returning learner and the subscriber, in that order. */
export function readLogins(): [Login, Login, Login] {
  const json = readFileSync(new URL("../../logins.json", import.meta.url), "utf8");
  return z.tuple([loginSchema, loginSchema, loginSchema]).parse(JSON.parse(json));
}
