import type { z } from "zod";

import type { environmentSchema } from "./environment.ts";

export const SERVER_CONFIG = Symbol("SERVER_CONFIG");

/** The database and SMTP settings are absent: the entry point builds those services. */
export interface ServerConfig extends Omit<
  z.output<typeof environmentSchema>,
  "DATABASE_URL" | "SMTP_URL" | "SMTP_FROM"
> {
  PAGES_DIRECTORY: string;
}
