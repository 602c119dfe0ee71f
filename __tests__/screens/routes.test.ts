import { readdirSync } from "node:fs";

import { expectText, launchApp, SUBSCRIPTION } from "./support/app";

const ROUTES = [
  { url: "/welcome", text: "Sumizora", isSignedIn: false },
  { url: "/reset", text: "Send code", isSignedIn: false },
  { url: "/", text: "Today’s session" },
  { url: "/constellation", text: "Your first star to light" },
  { url: "/search", text: "Start with what you know" },
  { url: "/stats", text: "See how you grow" },
  { url: "/profile", text: "Session size" },
  { url: "/about", text: /Version/ },
  { url: "/time-zone", text: /This device’s time zone/ },
  { url: "/delete-account", text: "Delete my account" },
  { url: "/known", text: "Mark as known" },
  { url: "/marked", text: "Nothing is marked" },
  { url: "/tricky", text: "Nothing tricky right now" },
  { url: "/levels/N5", text: "Set a goal" },
  { url: "/goal/N5", text: "Your N5 goal" },
  { url: "/lists", text: "No lists yet" },
  { url: "/lists/new", text: "No lists yet" },
  { url: "/lists/休", text: "This list is gone" },
  { url: "/edit-list", text: "Save list" },
  { url: "/add-to-list/休", text: "Add to a list" },
  { url: "/upgrade", text: "Open the whole sky" },
  { url: "/kanji/休", text: "Stroke order" },
  { url: "/story/休", text: "Our story" },
  { url: "/write/休", text: "Watch its 6 strokes" },
  { url: "/item/休", text: "A reminder" },
  { url: "/word", text: "We don’t have that word" },
  { url: "/stars", text: /Stars in view/ },
  { url: "/not-found", text: "Nothing in this part of the sky" },
];

/** These leave at once unless a flow leads to them, so the tests of those flows cover them. */
const FLOW_URLS = ["/confirm", "/earlier-copy", "/session"];

test.each(ROUTES)("$url renders", async ({ url, text, isSignedIn }) => {
  await launchApp(url, { isSignedIn });
  expectText(text);
});

test("every route file is covered", () => {
  const fileUrls = readdirSync("app", { recursive: true })
    .filter((file) => file.endsWith(".tsx") && !file.endsWith("_layout.tsx"))
    .map((file) => `/${file.replace(/\(.*?\)\/|\+|(\/?index)?\.tsx/g, "")}`)
    .map((url) => url.replace("[id]", "休").replace("[name]", "N5"));
  expect(new Set(fileUrls)).toEqual(new Set([...ROUTES.map(({ url }) => url), ...FLOW_URLS]));
});

test("a link opens a kanji outside the Basic Multilingual Plane", async () => {
  await launchApp("/kanji/𠮟", { entitlement: SUBSCRIPTION });
  expectText("Stroke order");
});

test("a link to a signed-in route opens Welcome when signed out", async () => {
  await launchApp("/known", { isSignedIn: false });
  expectText("Sumizora");
});
