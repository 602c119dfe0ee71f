import { apiErrorBodySchema } from "@sumizora/core";
import { z } from "zod";

import { ApiError, ConnectionError } from "@/services/api/errors";
import { parseJson } from "@/services/parse-json";
import type { Ports } from "@/services/ports";

export const REQUEST_TIMEOUT_MS = 20_000;

export const noContentSchema = z.null();

interface ApiRequest<ResponseBody> {
  method: "GET" | "POST" | "PATCH";
  path: string;
  body?: unknown;
  responseSchema: z.ZodType<ResponseBody>;
}

export type SendRequest = <ResponseBody>(
  request: ApiRequest<ResponseBody>,
) => Promise<ResponseBody>;

export function createHttpClient(ports: Ports, token?: string): SendRequest {
  const { apiUrl, fetch, clock, network } = ports;

  async function fetchText({ method, path, body }: ApiRequest<unknown>, route: string) {
    const controller = new AbortController();
    const cancelTimeout = clock.startTimer(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      const response = await fetch(apiUrl + path, {
        method,
        headers: {
          ...(body !== undefined && { "Content-Type": "application/json" }),
          ...(token !== undefined && { Authorization: `Bearer ${token}` }),
        },
        body: JSON.stringify(body),
        signal: controller.signal,
      });
      return { response, text: await response.text() };
    } catch {
      throw new ConnectionError(route, controller.signal.aborted ? "timeout" : "network error");
    } finally {
      cancelTimeout();
    }
  }

  return async function sendRequest(request) {
    const route = `${request.method} ${request.path}`;
    const { response, text } = await fetchText(request, route);
    const json = response.status === 204 ? null : parseJson(text, z.unknown());
    // Android's expo/fetch resolves with whatever part of a body has arrived, and a captive portal
    // answers with a page of its own.
    if (json === undefined && (response.ok || isJsonResponse(response))) {
      throw new ConnectionError(route, "truncated or foreign body");
    }
    // The platform's report of being offline is only a hint, and a response disproves it.
    if (!network.getState().isOnline) network.setState({ isOnline: true });

    if (response.ok) {
      const result = request.responseSchema.safeParse(json);
      if (result.success) return result.data;
    } else {
      const result = apiErrorBodySchema.safeParse(json);
      if (result.success) throw new ApiError(route, result.data);
    }
    // A proxy may have responded. Its body stays out of crash reports.
    throw new Error(`${route} returned status ${response.status} with a body outside the contract`);
  };
}

function isJsonResponse({ headers }: Response): boolean {
  return headers.get("Content-Type")?.includes("application/json") ?? false;
}
