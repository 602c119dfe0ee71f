import { Logger } from "@nestjs/common";
import { apiErrorBodySchema } from "@sumizora/core";
import { expect, it, vi } from "vitest";

import { AccountStore } from "../src/accounts/account.store.ts";
import { MailDeliveryError } from "../src/mail/mailer.ts";
import { PASSWORD } from "./support/api-client.ts";
import { createEmail, describeApi } from "./support/test-api.ts";

const APP_ORIGIN = "https://app.example.test";

describeApi(
  "HTTP layer",
  (api) => {
    it("reports its health", async () => {
      await api.guest.get("/health").expect(200, { status: "ok" });
    });

    it("requires a token on every route but the public ones", async () => {
      const { paths } = (await api.guest.get("/openapi.json")).body;
      const publicPaths = [];
      for (const [path, operations] of Object.entries(paths)) {
        for (const method of Object.keys(operations)) {
          if ((await api.guest[method](path)).status !== 401) publicPaths.push(path);
        }
      }
      expect(publicPaths.sort()).toEqual([
        "/auth/confirm",
        "/auth/reset",
        "/auth/signin",
        "/auth/signup",
        "/dev/accounts",
        "/health",
      ]);
    });

    it.each(["Bearer", "Bearer unknown", "Basic abc"])(
      "refuses Authorization: %s",
      async (header) => {
        await api.guest.get("/entitlement").set("Authorization", header).expect(401);
      },
    );

    it("describes requests and responses with the contract's schemas", async () => {
      const { requestBody, responses } = (await api.guest.get("/openapi.json")).body.paths[
        "/reviews/batch"
      ].post;
      expect(requestBody.content["application/json"].schema).toMatchObject({
        maxItems: 200,
        items: { required: ["id", "kanjiId", "kind", "result", "durationMs", "xp", "at"] },
      });
      expect(responses[200].content["application/json"].schema.required).toEqual([
        "acceptedIds",
        "rejected",
      ]);
    });

    it.each([
      ["malformed JSON", "{", 400, "invalid_request"],
      ["a missing body", undefined, 400, "invalid_request"],
      ["an array", [], 400, "invalid_request"],
      ["an oversized body", { email: "x".repeat(300_000) }, 413, "payload_too_large"],
    ])("answers %s with an error body", async (_, requestBody, status, code) => {
      const { body } = await api.guest.post("/auth/signin", requestBody).expect(status);
      expect(apiErrorBodySchema.parse(body).code).toBe(code);
    });

    it("keeps an idle connection for longer than a proxy's ten minutes", async () => {
      await api.guest
        .get("/health")
        .set("Connection", "keep-alive")
        .expect("Keep-Alive", "timeout=620");
    });

    it("sends security headers, and forbids caching", async () => {
      const { headers } = await api.guest.get("/health");
      expect(headers).toMatchObject({
        "cache-control": "no-store",
        "x-content-type-options": "nosniff",
        "strict-transport-security": expect.stringContaining("max-age"),
        "content-security-policy": expect.stringContaining("script-src 'self';"),
      });
      expect(headers).not.toHaveProperty("x-powered-by");
    });

    it.each([
      [APP_ORIGIN, APP_ORIGIN],
      ["https://other.example.test", undefined],
    ])("answers the origin %s with the allowed origin %s", async (origin, expected) => {
      const { headers } = await api.guest.get("/health").set("Origin", origin);
      expect(headers["access-control-allow-origin"]).toBe(expected);
    });

    it("keeps an unexpected error's message out of the response and the log", async () => {
      const email = createEmail();
      const logError = vi.spyOn(Logger.prototype, "error").mockReturnValue();
      vi.spyOn(api.app.get(AccountStore), "findByEmail").mockRejectedValue(
        new TypeError(`Bad row\n    at ${email}`),
      );
      const { text } = await api.guest
        .post("/auth/signin", { email, password: PASSWORD })
        .expect(500);
      const [logEntry] = logError.mock.lastCall;
      expect(logEntry).toMatch(/^POST \/auth\/signin: TypeError\n +at /);
      expect(text + logEntry).not.toContain(email);
    });

    it("reports a failed mail without blaming the address", async () => {
      vi.spyOn(Logger.prototype, "error").mockReturnValue();
      vi.spyOn(api.mailer, "sendMail").mockRejectedValue(new MailDeliveryError("EAUTH"));
      const { body } = await api.guest.post("/auth/reset", { email: createEmail() }).expect(503);
      expect(body.message).toBe(
        "We couldn't send the email just now. Please try again in a moment.",
      );
    });
  },
  { CORS_ORIGINS: [APP_ORIGIN] },
);
