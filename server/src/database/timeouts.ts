import { Socket } from "node:net";

import type { Client } from "pg";
import { ConnectionError } from "sequelize";

const STATEMENT_TIMEOUT_MS = 60_000;
/** Frees the locks of a frozen instance before the requests that wait for them time out. */
const IDLE_TRANSACTION_TIMEOUT_MS = 15_000;

/** The client's own limit, which frees a connection whose server has stopped answering. */
export const SOCKET_TIMEOUT_MS = STATEMENT_TIMEOUT_MS + 5_000;

const SET_TIMEOUTS_SQL = `
  SET statement_timeout = ${STATEMENT_TIMEOUT_MS};
  SET idle_in_transaction_session_timeout = ${IDLE_TRANSACTION_TIMEOUT_MS}`;

/**
 * Creates a socket that closes after SOCKET_TIMEOUT_MS without traffic. pg's `query_timeout` option
 * is not used, because its callback keeps each query's parameters and rows until a major GC.
 */
export function createSocketWithTimeout(): Socket {
  const socket = new Socket();
  return socket.setTimeout(SOCKET_TIMEOUT_MS, () => socket.destroy());
}

/** Not start-up parameters, which PgBouncer would refuse. */
export async function setSessionTimeouts(connection: unknown): Promise<void> {
  await (connection as Client).query(SET_TIMEOUTS_SQL).catch((error: Error) => {
    throw new ConnectionError(error);
  });
}
