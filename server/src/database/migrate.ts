import { QueryTypes, type Sequelize, type Transaction } from "sequelize";
import { Umzug, type UmzugStorage } from "umzug";

import { CREATE_SCHEMA_SQL } from "./migrations/001-create-schema.ts";
import { TRACK_AUTH_SOURCES_SQL } from "./migrations/002-track-auth-sources.ts";
import { GENERALIZE_SYNCED_DATA_SQL } from "./migrations/003-generalize-synced-data.ts";

/** Append only: a released migration is never edited. */
const MIGRATIONS = [
  { name: "001-create-schema", sql: CREATE_SCHEMA_SQL },
  { name: "002-track-auth-sources", sql: TRACK_AUTH_SOURCES_SQL },
  { name: "003-generalize-synced-data", sql: GENERALIZE_SYNCED_DATA_SQL },
];

const PREPARE_SQL = `
  SELECT pg_advisory_xact_lock(hashtext('sumizora:migrations'));
  CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY);`;

/**
 * Applies the pending migrations in one transaction under an advisory lock, so that instances
 * can start together and a killed one leaves no partial schema.
 */
export function migrateDatabase(sequelize: Sequelize): Promise<void> {
  return sequelize.transaction(async (transaction) => {
    await sequelize.query(PREPARE_SQL, { transaction });
    await new Umzug({
      migrations: MIGRATIONS.map(({ name, sql }) => ({
        name,
        up: () => sequelize.query(sql, { transaction }),
      })),
      storage: createMigrationLog(sequelize, transaction),
      logger: undefined,
    }).up();
  });
}

/** Umzug's SequelizeStorage cannot join a transaction. */
function createMigrationLog(sequelize: Sequelize, transaction: Transaction): UmzugStorage {
  const runQuery = (sql: string, ...bind: string[]) =>
    sequelize.query<{ name: string }>(sql, { bind, transaction, type: QueryTypes.SELECT });
  return {
    executed: async () => (await runQuery("SELECT name FROM migrations")).map((row) => row.name),
    logMigration: async ({ name }) => {
      await runQuery("INSERT INTO migrations VALUES ($1)", name);
    },
    unlogMigration: async ({ name }) => {
      await runQuery("DELETE FROM migrations WHERE name = $1", name);
    },
  };
}
