import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { afterAll, expect, it } from "vitest";

import { precompressFiles } from "../../scripts/release/precompress.ts";
import { describeInMemory } from "./support/test-api.ts";

const INDEX_HTML = "<!doctype html><title>App</title>";
const SCRIPT = "start();";
const SCRIPT_PATH = "/index-0123456789abcdef0123456789abcdef.js";

const webDirectory = await mkdtemp(path.join(tmpdir(), "sumizora-web-"));
await writeFile(path.join(webDirectory, "index.html"), INDEX_HTML);
await writeFile(path.join(webDirectory, "sw.js"), SCRIPT);
await writeFile(path.join(webDirectory, SCRIPT_PATH), SCRIPT);
await precompressFiles(webDirectory);
afterAll(() => rm(webDirectory, { recursive: true }));

describeInMemory(
  "web app and legal pages",
  (api) => {
    it.each(["/", "/search?q=a.b", "/profile/about", "/kanji/休"])(
      "serves the app at %s",
      async (route) => {
        await api.guest
          .get(encodeURI(route))
          .expect("Content-Type", /html/)
          .expect(200, INDEX_HTML);
      },
    );

    it("answers a missing script with 404", async () => {
      await api.guest.get("/missing.js").expect(404);
    });

    it("answers an unknown API path with an error body", async () => {
      expect((await api.guest.get("/missing").accept("json").expect(404)).body.code).toBe(
        "not_found",
      );
    });

    it("answers a malformed path with 400", async () => {
      await api.guest.get("/kanji/%E4").expect(400);
    });

    it.each([
      ["gzip, br", "br"],
      ["gzip", "gzip"],
      ["identity", undefined],
    ])("answers Accept-Encoding: %s with the encoding %s", async (accepted, expected) => {
      const { headers, text } = await api.guest
        .get(SCRIPT_PATH)
        .set("Accept-Encoding", accepted)
        .buffer();
      expect([headers["content-encoding"], text]).toEqual([expected, SCRIPT]);
    });

    it.each([
      [SCRIPT_PATH, "public, max-age=31536000, immutable"],
      ["/sw.js", "no-cache"],
      ["/search", "no-cache"],
    ])("serves %s with Cache-Control: %s", async (route, expected) => {
      await api.guest.get(route).expect("Cache-Control", expected);
    });

    it("lets the app connect to Sentry, and does not force HTTPS", async () => {
      const policy = (await api.guest.get("/")).headers["content-security-policy"];
      expect(policy).toContain("connect-src 'self' https://sentry.example.test");
      expect(policy).not.toContain("upgrade-insecure-requests");
    });

    it.each([
      ["/privacy", /<h1>Privacy/],
      ["/terms", /<h1>Terms/],
      ["/pages.css", /prefers-color-scheme/],
    ])("serves %s", async (route, expected) => {
      await api.guest.get(route).expect(200, expected);
    });
  },
  { WEB_DIRECTORY: webDirectory, EXPO_PUBLIC_SENTRY_DSN: "https://key@sentry.example.test/1" },
);
