import pg from "pg";
import { ConnectionError, DatabaseError } from "sequelize";

/** Whole classes or single codes, from appendix A of PostgreSQL's manual. */
const TRANSIENT_SQLSTATE_PREFIXES = [
  "08", // connection_exception
  "25006", // read_only_sql_transaction, during a failover
  "25P03", // idle_in_transaction_session_timeout
  "40", // transaction_rollback, such as a deadlock
  "42P01", // undefined_table, during a restore
  "42P10", // invalid_column_reference: ON CONFLICT before a restore has added the primary keys
  "53", // insufficient_resources
  "57", // operator_intervention, such as a shutdown or a statement timeout
];

/** Whether `error` means that the database is unavailable, so that a retry may succeed. */
export function isTransientDatabaseError(error: unknown): boolean {
  const cause = error instanceof DatabaseError ? error.parent : error;
  if (cause instanceof pg.DatabaseError) {
    return TRANSIENT_SQLSTATE_PREFIXES.some((prefix) => cause.code?.startsWith(prefix));
  }
  // A query that failed without a reply from PostgreSQL lost its socket, or timed out in the client.
  return error instanceof DatabaseError || error instanceof ConnectionError;
}
