import {
  EMPTY_DIGEST,
  getStoryDigest,
  MAX_OWN_STORY_COUNT,
  MAX_OWN_STORY_LENGTH,
  MAX_STORY_BATCH_SIZE,
  STORY_PAGE_SIZE,
} from "@sumizora/core";
import { describe, expect, it } from "vitest";

import { planStoryMerge } from "../src/stories/story-merge.ts";
import { runInParallel } from "./support/api-client.ts";
import { describeApi } from "./support/test-api.ts";

const EARLIER_STORY = { kanjiId: "休", value: "A nap under a tree.", editedAt: 1_000 };
const LATER_STORY = { kanjiId: "休", value: "A long day's rest.", editedAt: 2_000 };
const OTHER_STORY = { kanjiId: "林", value: "Two trees.", editedAt: 1_500 };

function createLargestBatch(batchIndex: number) {
  return Array.from({ length: MAX_STORY_BATCH_SIZE }, (_, index) => ({
    kanjiId: `${batchIndex}-${index}`,
    value: "語".repeat(MAX_OWN_STORY_LENGTH),
    editedAt: 1,
  }));
}

describeApi("offline edits", (api) => {
  describe("settings", () => {
    it("keeps the later edit of each setting", async () => {
      const account = await api.createAccount();
      const dailySize = { value: 30, editedAt: 2_000 };
      const romajiEnabled = { value: true, editedAt: 1_000 };
      await account.patch("/settings", { dailySize });
      await account
        .patch("/settings", { dailySize: { value: 10, editedAt: 1_000 }, romajiEnabled })
        .expect(200, { dailySize, romajiEnabled });
    });

    it("loses none of several parallel edits", async () => {
      const account = await api.createAccount();
      const edits = {
        dailySize: { value: 20, editedAt: 1 },
        writingEnabled: { value: false, editedAt: 1 },
        romajiEnabled: { value: true, editedAt: 1 },
        timeZone: { value: "Europe/London", editedAt: 1 },
      };
      await Promise.all(
        Object.entries(edits).map(([name, edit]) => account.patch("/settings", { [name]: edit })),
      );
      await account.get("/settings").expect(200, edits);
    });

    it.each([4, 51])("refuses a session size of %i", async (value) => {
      const account = await api.createAccount();
      await account.patch("/settings", { dailySize: { value, editedAt: 1 } }).expect(400);
      await account.get("/settings").expect(200, {});
    });
  });

  describe("stories", () => {
    it.each([
      ["in order", [[EARLIER_STORY], [LATER_STORY]]],
      ["out of order", [[LATER_STORY], [EARLIER_STORY]]],
      ["in one batch", [[EARLIER_STORY, LATER_STORY, EARLIER_STORY]]],
    ])("keeps the later of two edits sent %s", async (_, batches) => {
      const account = await api.createAccount();
      for (const batch of batches) await account.post("/stories/batch", batch).expect(200);
      expect((await account.get("/stories")).body).toMatchObject({
        stories: [LATER_STORY],
        digest: getStoryDigest([LATER_STORY]),
      });
    });

    it("delivers a reset, and nothing older, after the cursor", async () => {
      const account = await api.createAccount();
      await account.post("/stories/batch", [EARLIER_STORY, OTHER_STORY]);
      const { cursor } = (await account.get("/stories")).body;
      const reset = { ...LATER_STORY, value: null };
      await account.post("/stories/batch", [reset, OTHER_STORY]);
      expect((await account.get(`/stories?after=${cursor}`)).body.stories).toEqual([reset]);
    });

    it("stores markup and SQL syntax as text", async () => {
      const account = await api.createAccount();
      const story = { kanjiId: "$1 '?", value: `<b>'); --\\ $1 $$ :id ? "🌙"\n2`, editedAt: 1 };
      await account.post("/stories/batch", [story]).expect(200);
      expect((await account.get("/stories")).body.stories).toEqual([story]);
    });

    it("hides stories from other accounts", async () => {
      const [author, other] = await runInParallel(2, () => api.createAccount());
      await author.post("/stories/batch", [EARLIER_STORY]).expect(200);
      await other
        .get("/stories")
        .expect({ stories: [], cursor: 0, hasMore: false, digest: EMPTY_DIGEST });
    });

    it("accepts the largest batches in parallel, and pages the download", async () => {
      const account = await api.createAccount();
      await runInParallel(5, (index) =>
        account.post("/stories/batch", createLargestBatch(index)).expect(200),
      );
      const { body } = await account.get("/stories");
      expect([body.stories.length, body.hasMore, body.digest.count]).toEqual([
        STORY_PAGE_SIZE,
        true,
        250,
      ]);
    });

    it("refuses a story over the length limit", async () => {
      const story = { ...EARLIER_STORY, value: "x".repeat(MAX_OWN_STORY_LENGTH + 1) };
      await (await api.createAccount()).post("/stories/batch", [story]).expect(400);
    });
  });
});

it("refuses new stories at the count limit, but still applies edits", () => {
  const fullHead = { cursor: 9_000, count: MAX_OWN_STORY_COUNT, checksum: 0 };
  expect(planStoryMerge(fullHead, [EARLIER_STORY], [OTHER_STORY, LATER_STORY])).toMatchObject({
    changes: [{ sequence: 9_001, row: LATER_STORY }],
    rejectedKanjiIds: ["林"],
  });
});
