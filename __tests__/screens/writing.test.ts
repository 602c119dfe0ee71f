import { expectText, launchApp, pressButtons } from "./support/app";
import { drawStroke, getStrokePoints, writeKanji } from "./support/gestures";
import { expectOnlyWorklets } from "./support/worklets";

test("a traced kanji is accepted", async () => {
  await launchApp("/write/休");
  await pressButtons("Trace it");
  await writeKanji("休");
  expectText("Well written");
});

test("a reversed stroke is refused", async () => {
  await launchApp("/write/休");
  await pressButtons("Trace it");
  const [firstStroke] = await getStrokePoints("休");
  await drawStroke([...firstStroke].reverse());
  expectText("It goes the other way");
});

test("the canvas calls only worklets on the UI thread", async () => {
  await launchApp("/write/休");
  await pressButtons("Trace it");
  expectOnlyWorklets();
});
