import { expect, test } from "vitest";
import { z } from "zod";
import { createStore } from "zustand/vanilla";

import { ConnectionError } from "@/services/api/errors";
import { createHttpClient } from "@/services/api/http-client";

import { createFakeClock } from "./support/fake-clock";

const JSON_TYPE = "application/json; charset=utf-8";

function sendRequest(
  { status = 200, type = JSON_TYPE, text = '{"count":1}' },
  network = createStore(() => ({ isOnline: true })),
) {
  const fetch = async () => new Response(text, { status, headers: { "Content-Type": type } });
  const send = createHttpClient({ apiUrl: "", fetch, clock: createFakeClock(), network });
  return send({ method: "GET", path: "/count", responseSchema: z.object({ count: z.int() }) });
}

test.each([
  ["a truncated body", { text: '{"cou' }],
  ["an empty body", { text: "" }],
  ["a truncated error body", { status: 401, text: '{"code":"account_del' }],
  ["a captive portal's page", { type: "text/html", text: "<h1>Wi-Fi</h1>" }],
])("%s is a connection error", async (_, response) => {
  await expect(sendRequest(response)).rejects.toThrow(ConnectionError);
});

test.each([
  ["a proxy's error page", { status: 502, type: "text/html", text: "<h1>Bad gateway</h1>" }],
  ["complete JSON of another shape", { text: '{"count":"one"}' }],
])("%s is a server fault", async (_, response) => {
  await expect(sendRequest(response)).rejects.toThrow("outside the contract");
});

test("a response corrects a false offline report", async () => {
  const network = createStore(() => ({ isOnline: false }));
  await sendRequest({}, network);
  expect(network.getState().isOnline).toBe(true);
});
