import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";

import { test as base } from "./fixtures.ts";
import { SENTRY_DSN } from "./sentry.ts";

export const test = base.extend<{ envelopes: string[] }>({
  /** The request bodies that arrive at SENTRY_DSN during the test. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
  envelopes: async ({}, provide) => {
    const envelopes: string[] = [];
    const server = createServer(async (request, response) => {
      envelopes.push(await text(request));
      response.writeHead(200, { "Access-Control-Allow-Origin": "*", Connection: "close" }).end();
    });
    const { hostname, port } = new URL(SENTRY_DSN);
    await once(server.listen(Number(port), hostname), "listening");
    await provide(envelopes);
    server.close();
  },
});
