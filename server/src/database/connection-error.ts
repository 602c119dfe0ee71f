import { OperatorError } from "../config/operator-error.ts";

export const POSTGRES_CONNECT_TIMEOUT_MS = 5_000;

/** The message omits the URL, which may hold a password. */
export function createConnectionError(cause: NodeJS.ErrnoException): OperatorError {
  // A host with several addresses fails with an AggregateError, whose message is empty.
  const reason = cause.message || cause.code;
  return new OperatorError(
    `Cannot use PostgreSQL at DATABASE_URL: ${reason}. Check the URL, and that the server is running.`,
  );
}
