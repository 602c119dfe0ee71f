import {
  POSTGRES_CONNECT_TIMEOUT_MS,
  createConnectionError,
} from "@sumizora/server/database/connection-error.ts";
import pg from "pg";

const UNKNOWN_DATABASE_SQLSTATE = "3D000";

/** Runs `sql` on a connection of its own. */
export async function runSql(databaseUrl: string, sql: string): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: POSTGRES_CONNECT_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return await client.query(sql);
  } finally {
    await client.end();
  }
}

/** Runs the statement that `createSql` builds from the URL's quoted database name. */
export function runMaintenanceSql(databaseUrl: string, createSql: (name: string) => string) {
  const url = new URL(databaseUrl);
  const name = pg.escapeIdentifier(decodeURIComponent(url.pathname.slice(1)));
  url.pathname = "/postgres";
  return runSql(url.href, createSql(name));
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runSql(databaseUrl, "SELECT 1").catch((error: pg.DatabaseError) => {
      if (error.code !== UNKNOWN_DATABASE_SQLSTATE) throw error;
      return runMaintenanceSql(
        databaseUrl,
        (name) => `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`,
      );
    });
  } catch (error) {
    throw createConnectionError(error as Error);
  }
}
