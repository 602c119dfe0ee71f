import path from "node:path";

import { environmentSchema, portSchema } from "@sumizora/server/config/environment.ts";
import { z } from "zod";

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, "../..");

const { shape } = environmentSchema;

export const devEnvironmentSchema = environmentSchema.extend({
  DATABASE_URL: shape.DATABASE_URL.optional(),
  SMTP_URL: shape.SMTP_URL.optional(),
  SMTP_FROM: shape.SMTP_FROM.default("Sumizora <hello@sumizora.test>"),
  CORS_ORIGINS: shape.CORS_ORIGINS.default(["*"]),
  DEV_INBOX_PORT: portSchema.default(1080),
  DEV_SMTP_PORT: portSchema.default(1025),
  DEV_DATA_FILE: z.string().default(path.join(ROOT_DIRECTORY, "dev/.data/server.v8")),
});
