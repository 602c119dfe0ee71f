import { expectText, launchApp, pressButtons, pressControl } from "./support/app";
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

describe("from memory", () => {
  async function openMemoryStep(kanjiId: string) {
    await launchApp(`/write/${kanjiId}`);
    await pressControl("tab", "Memory");
  }

  test("the hints name the parts, then show the guide", async () => {
    await openMemoryStep("休");
    await pressButtons("Hint");
    expectText("tree");
    await pressButtons("Show guide");
    expectText("Trace the first stroke");
  });

  test("the first hint names the parts after a miss too", async () => {
    await openMemoryStep("休");
    const [firstStroke] = await getStrokePoints("休");
    await drawStroke([...firstStroke].reverse());
    await pressButtons("Hint");
    expectText("tree");
  });

  test("a look-alike is named and explained", async () => {
    await openMemoryStep("土");
    await writeKanji("士");
    expectText("That is 士, samurai");
    expectText("In 土 the bottom line is the longer one.");
  });
});
