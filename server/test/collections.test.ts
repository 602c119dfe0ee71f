import {
  COLLECTION_NAMES,
  COLLECTIONS,
  EMPTY_DIGEST,
  getCollectionDigest,
  MAX_COLLECTION_KEY_COUNT,
  MAX_OWN_STORY_LENGTH,
} from "@sumizora/core";
import { expect, it } from "vitest";

import { CollectionStore } from "../src/collections/collection.store.ts";
import { planEditMerge } from "../src/collections/edit-merge.ts";
import { runInParallel } from "./support/api-client.ts";
import { describeApi, describeOnPostgres } from "./support/test-api.ts";

const DOWNLOAD_PATH = "/collections/stories";
const UPLOAD_PATH = "/collections/stories/batch";
const EARLIER_EDIT = { key: "休", value: "A nap under a tree.", editedAt: 1_000 };
const LATER_EDIT = { key: "休", value: "A long day's rest.", editedAt: 2_000 };
const OTHER_EDIT = { key: "林", value: "Two trees.", editedAt: 1_500 };

function createLargestBatch(batchIndex: number) {
  return Array.from({ length: COLLECTIONS.stories.batchSize }, (_, index) => ({
    key: `${batchIndex}-${index}`,
    value: "語".repeat(MAX_OWN_STORY_LENGTH),
    editedAt: 1,
  }));
}

describeApi("collections", (api) => {
  it.each(COLLECTION_NAMES)("serves %s, which is empty for a new account", async (name) => {
    const account = await api.createAccount();
    await account.post(`/collections/${name}/batch`, []).expect(200, { rejectedKeys: [] });
    await account
      .get(`/collections/${name}`)
      .expect({ edits: [], cursor: 0, hasMore: false, digest: EMPTY_DIGEST });
  });

  it.each([
    ["in order", [[EARLIER_EDIT], [LATER_EDIT]]],
    ["out of order", [[LATER_EDIT], [EARLIER_EDIT]]],
    ["in one batch", [[EARLIER_EDIT, LATER_EDIT, EARLIER_EDIT]]],
  ])("keeps the later of two edits sent %s", async (_, batches) => {
    const account = await api.createAccount();
    for (const batch of batches) await account.post(UPLOAD_PATH, batch).expect(200);
    expect((await account.get(DOWNLOAD_PATH)).body).toMatchObject({
      edits: [LATER_EDIT],
      digest: getCollectionDigest([LATER_EDIT]),
    });
  });

  it("delivers a deletion, and nothing older, after the cursor", async () => {
    const account = await api.createAccount();
    await account.post(UPLOAD_PATH, [EARLIER_EDIT, OTHER_EDIT]);
    const { cursor } = (await account.get(DOWNLOAD_PATH)).body;
    const deletion = { ...LATER_EDIT, value: null };
    await account.post(UPLOAD_PATH, [deletion, OTHER_EDIT]);
    expect((await account.get(`${DOWNLOAD_PATH}?after=${cursor}`)).body.edits).toEqual([deletion]);
  });

  it.each([`<b>'); --\\ $1 $$ :id ? "🌙"\n2`, "null", "12", '{"a":1}'])(
    "stores %j as text",
    async (value) => {
      const account = await api.createAccount();
      const edit = { key: "$1 '?", value, editedAt: 1 };
      await account.post(UPLOAD_PATH, [edit]).expect(200);
      expect((await account.get(DOWNLOAD_PATH)).body.edits).toEqual([edit]);
    },
  );

  it("stores a structured value with its keys in order", async () => {
    const account = await api.createAccount();
    const value = { title: "Chapter 7", ids: ["休", "林"], at: 1 };
    await api.app
      .get(CollectionStore)
      .mergeEdits({ userId: account.id, collection: "stories" }, [{ ...OTHER_EDIT, value }]);
    expect((await account.get(DOWNLOAD_PATH)).text).toContain(JSON.stringify(value));
  });

  it("hides edits from other accounts", async () => {
    const [author, other] = await runInParallel(2, () => api.createAccount());
    await author.post(UPLOAD_PATH, [EARLIER_EDIT]).expect(200);
    expect((await other.get(DOWNLOAD_PATH)).body.edits).toEqual([]);
  });

  it("accepts the largest batches in parallel, and pages the download", async () => {
    const account = await api.createAccount();
    await runInParallel(5, (index) =>
      account.post(UPLOAD_PATH, createLargestBatch(index)).expect(200),
    );
    const { body } = await account.get(DOWNLOAD_PATH);
    expect([body.edits.length, body.hasMore, body.digest.count]).toEqual([200, true, 250]);
  });

  it("refuses a value outside the collection's schema", async () => {
    const edit = { ...EARLIER_EDIT, value: "x".repeat(MAX_OWN_STORY_LENGTH + 1) };
    await (await api.createAccount()).post(UPLOAD_PATH, [edit]).expect(400);
  });

  it("serves the stories collection on the /stories routes too", async () => {
    const account = await api.createAccount();
    const story = { kanjiId: "休", value: LATER_EDIT.value, editedAt: LATER_EDIT.editedAt };
    await account.post("/stories/batch", [story]).expect(200, { rejectedKanjiIds: [] });
    expect((await account.get("/stories")).body.stories).toEqual([story]);
    expect((await account.get(DOWNLOAD_PATH)).body.edits).toEqual([LATER_EDIT]);
  });
});

describeOnPostgres("a collection whose sync head is missing", (api) => {
  it("rebuilds the head from the stored edits", async () => {
    const account = await api.createAccount();
    await account.post(UPLOAD_PATH, [EARLIER_EDIT, LATER_EDIT]);
    await api.database.query("DELETE FROM sync_heads");
    await account.post(UPLOAD_PATH, [OTHER_EDIT]).expect(200);
    expect((await account.get(DOWNLOAD_PATH)).body).toMatchObject({
      edits: [LATER_EDIT, OTHER_EDIT],
      cursor: 3,
      digest: getCollectionDigest([LATER_EDIT, OTHER_EDIT]),
    });
  });
});

it("refuses new keys at the count limit, but still applies edits", () => {
  const fullHead = { cursor: 9_000, count: MAX_COLLECTION_KEY_COUNT, checksum: 0 };
  expect(planEditMerge(fullHead, [EARLIER_EDIT], [OTHER_EDIT, LATER_EDIT])).toMatchObject({
    changes: [{ sequence: 9_001, row: LATER_EDIT }],
    rejectedKeys: ["林"],
  });
});
