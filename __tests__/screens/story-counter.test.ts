import { expectText, launchApp, pressButtons, typeText } from "./support/app";

test("a story's counter and its limit both count 𠮟 as one character", async () => {
  const { getPathname } = await launchApp("/story/休");
  await typeText("Your story", `${"𠮟".repeat(500)}\n`);
  expectText("500 / 500");
  await pressButtons("Save");
  expect(getPathname()).not.toContain("/story");
});
