import { randomBytes } from "node:crypto";

import {
  createDatabaseIfMissing,
  runMaintenanceSql,
  runSql,
} from "../../../dev/server/postgres.ts";

export const HAS_POSTGRES = Boolean(process.env.DATABASE_URL);

/** Creates an empty database on the server of DATABASE_URL, whose own database is not touched. */
export async function createTemporaryDatabase() {
  if (!process.env.DATABASE_URL) throw new Error("DATABASE_URL is not set.");
  const url = new URL(process.env.DATABASE_URL);
  url.pathname = `/sumizora_test_${randomBytes(6).toString("hex")}`;
  await createDatabaseIfMissing(url.href);
  return {
    url: url.href,
    query: async (sql: string) => (await runSql(url.href, sql)).rows,
    drop: () => runMaintenanceSql(url.href, (name) => `DROP DATABASE ${name} WITH (FORCE)`),
  };
}

export type TemporaryDatabase = Awaited<ReturnType<typeof createTemporaryDatabase>>;
