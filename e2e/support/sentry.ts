import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";

const SENTRY_PORT = 3903;

/** Built into the export under test. Outside one test nothing listens, so Sentry is unreachable. */
export const SENTRY_DSN = `http://public@127.0.0.1:${SENTRY_PORT}/1`;

export async function startSentryListener() {
  const envelopes: string[] = [];
  const server = createServer(async (request, response) => {
    envelopes.push(await text(request));
    response.writeHead(200, { "Access-Control-Allow-Origin": "*", Connection: "close" }).end("{}");
  });
  await once(server.listen(SENTRY_PORT, "127.0.0.1"), "listening");
  return { envelopes, close: () => server.close() };
}
