import { expect, it } from "vitest";

import { environmentSchema, parseEnvironment } from "../src/config/environment.ts";

const REQUIRED_SETTINGS = {
  DATABASE_URL: "postgres://user:secret@db.example.test/sumizora",
  SMTP_URL: "smtps://mail.example.test",
  SMTP_FROM: "hello@example.test",
};

function parseSettings(overrides: Record<string, string>) {
  return parseEnvironment(environmentSchema, { ...REQUIRED_SETTINGS, ...overrides });
}

it("names every missing setting", () => {
  expect(() => parseEnvironment(environmentSchema, { SMTP_URL: " " })).toThrow(
    "DATABASE_URL is not set.\nSMTP_URL is not set.\nSMTP_FROM is not set.",
  );
});

it.each([
  ["DATABASE_URL", "mysql://user:secret@db.example.test/sumizora"],
  ["SMTP_URL", "mail.example.test"],
  ["PORT", "eighty"],
  ["IP_RATE_LIMIT", "-7"],
  ["ACCOUNT_RATE_LIMIT", "0"],
  ["CORS_ORIGINS", "app.example.test"],
  ["TRUSTED_PROXIES", "everyone"],
])("names an invalid %s without quoting its value", (name, value) => {
  expect(() => parseSettings({ [name]: value })).toThrow(`${name} is invalid: must`);
  expect(() => parseSettings({ [name]: value })).not.toThrow(value);
});

it("trusts no proxy and allows no other origin by default", () => {
  expect(parseSettings({})).toMatchObject({ TRUSTED_PROXIES: [], CORS_ORIGINS: [] });
});

it("normalizes a list of origins", () => {
  const { CORS_ORIGINS } = parseSettings({
    CORS_ORIGINS: "https://A.example.test/, http://localhost:8081",
  });
  expect(CORS_ORIGINS).toEqual(["https://a.example.test", "http://localhost:8081"]);
});
