import { DatabaseError } from "sequelize";

/** Enforced by the client, so that it also frees a connection whose server has stopped answering. */
export const QUERY_TIMEOUT_MS = 60_000;

/** pg gives this error no code. */
export function isQueryTimeout(error: unknown): boolean {
  return error instanceof DatabaseError && error.message === "Query read timeout";
}
