import { describe, expect, test } from "vitest";

import { checkFormulas } from "../../content/checks/formulas.ts";
import { checkMissingStories, checkStories } from "../../content/checks/stories.ts";
import { compileStory } from "../../content/story-markup.ts";
import { collectErrors, createItem, createTable, indexItems, STORY_FILE } from "./fixtures.ts";

const PERSON = createItem("亻", "person", "", { isRadical: true });
const TREE = createItem("木", "wood", "", { partName: "tree" });
const DEFINITIONS = indexItems(PERSON, TREE, createItem("休", "rest", "亻:1-2 木:3-6"));
const REST_STORY = "A worn-out *Person* drops her pack between two *tree*s and takes a **rest**.";

const createStories = (storiesById) => createTable(STORY_FILE, "story", storiesById);

describe("compileStory", () => {
  test("gives plain text and UTF-16 ranges for the marks", () => {
    expect(compileStory("𠮟: *Person*, *tree*s, **rest**.", [PERSON, TREE])).toEqual({
      story: "𠮟: Person, trees, rest.",
      storyHighlights: [
        { start: 4, end: 10, componentId: "亻" },
        { start: 12, end: 16, componentId: "木" },
        { start: 19, end: 23, componentId: null },
      ],
    });
  });

  test("assigns a shared name to its parts in writing order", () => {
    const { storyHighlights } = compileStory("*person* and *person*", [
      PERSON,
      createItem("人", "person"),
    ]);
    expect(storyHighlights.map((highlight) => highlight.componentId)).toEqual(["亻", "人"]);
  });
});

describe("checkStories", () => {
  const checkStory = (id, story) =>
    collectErrors(checkStories, createStories({ [id]: story }), DEFINITIONS);

  test("accepts marks in any case and with an inflection", () => {
    expect(checkStory("休", REST_STORY)).toEqual([]);
  });

  test.each([
    ["*tree*", "tree", "omits its part 木 *tree*"],
    ["**rest**", "rest", "omits its keyword **rest**"],
    ["pack", "*wood*", "*wood* is not the name of one of its parts"],
    ["pack", "**pack**", "**pack** is not its keyword or its own part name"],
    [".", ".*", "has an asterisk that is in no *part* or **keyword** mark"],
  ])("refuses %s written as %s", (original, replacement, expected) => {
    expect(checkStory("休", REST_STORY.replace(original, replacement))).toEqual([
      `${STORY_FILE}: 休: ${expected}`,
    ]);
  });

  test("refuses a story that does not introduce the item's part name", () => {
    expect(
      checkStory(
        "木",
        "A trunk, two branches and two roots give enough **wood** for a whole winter.",
      ),
    ).toEqual([`${STORY_FILE}: 木: does not introduce its own part name **tree**`]);
  });

  test.each([
    [11, 1],
    [12, 0],
    [40, 0],
    [41, 1],
  ])("gives a story of %i words %i length errors", (wordCount, errorCount) => {
    expect(
      checkStory("休", `*person* — *tree* **rest**${" word".repeat(wordCount - 3)}`),
    ).toHaveLength(errorCount);
  });
});

test("checkMissingStories names each item without a story", () => {
  expect(
    collectErrors(checkMissingStories, createStories({ 休: REST_STORY }), DEFINITIONS),
  ).toEqual(["content/stories: 亻: missing story", "content/stories: 木: missing story"]);
});

describe("checkFormulas with 1,000 items", () => {
  const items = Array.from({ length: 1000 }, (_, index) =>
    createItem(`${index}`, `name${index}`, "", { strokes: [] }),
  );

  /** In `template`, NAME becomes each item's keyword, and UNIQUE a word that no other story has. */
  function checkTemplate(template, storyCount) {
    const entries = items
      .slice(0, storyCount)
      .map(({ id, keyword }) => [
        id,
        template.replaceAll("NAME", keyword).replaceAll("UNIQUE", `word${id}`),
      ]);
    return collectErrors(
      checkFormulas,
      createStories(Object.fromEntries(entries)),
      indexItems(...items),
    );
  }

  test.each([
    ["Two *NAME*s make NAME.", 1, 'the masked story "two _ make _"'],
    [
      "UNIQUE *NAME* come together here to mean **NAME**",
      5,
      'the run "_ come together here to mean _"',
    ],
    ["UNIQUE you think of a **NAME**", 10, 'the run "you think of a _"'],
    ["Once upon a UNIQUE", 20, 'the opening "once upon a"'],
  ])("allows %j in at most %i stories", (template, maximum, expected) => {
    expect(checkTemplate(template, maximum)).toEqual([]);
    expect(checkTemplate(template, maximum + 1)).toEqual(
      Array(maximum + 1).fill(expect.stringContaining(expected)),
    );
  });

  test("ignores runs and openings that hold too many masks", () => {
    expect(checkTemplate("A *NAME* and *NAME* make a **NAME** UNIQUE", 100)).toEqual([]);
  });
});
