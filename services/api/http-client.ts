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

export function createHttpClient({ apiUrl, fetch, clock }: Ports, token?: string): SendRequest {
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

    if (response.ok) {
      const responseBody = parseJson(
        response.status === 204 ? "null" : text,
        request.responseSchema,
      );
      if (responseBody !== undefined) return responseBody;
    } else {
      const errorBody = parseJson(text, apiErrorBodySchema);
      if (errorBody) throw new ApiError(route, errorBody);
    }
    // A proxy or a captive portal responded. Its body stays out of crash reports.
    throw new Error(`${route} returned status ${response.status} with a body outside the contract`);
  };
}
