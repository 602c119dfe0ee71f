import type { Client } from "pg";
import { DatabaseError } from "sequelize";

const STATEMENT_TIMEOUT_MS = 60_000;
const QUERY_CANCELED_CODE = "57014";

/** The client's own limit, which frees a connection whose server has stopped answering. */
export const QUERY_TIMEOUT_MS = STATEMENT_TIMEOUT_MS + 5_000;

/** Not a start-up parameter, which PgBouncer would refuse. */
export async function setStatementTimeout(connection: unknown): Promise<void> {
  await (connection as Client).query(`SET statement_timeout = ${STATEMENT_TIMEOUT_MS}`);
}

export function isQueryTimeout(error: unknown): boolean {
  if (!(error instanceof DatabaseError)) return false;
  const { code, message }: NodeJS.ErrnoException = error.parent;
  // pg gives its own timeout no code.
  return code === QUERY_CANCELED_CODE || message === "Query read timeout";
}
