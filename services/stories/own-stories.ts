import {
  areDigestsEqual,
  createEdit,
  getStoryDigest,
  isLaterEdit,
  MAX_STORY_BATCH_SIZE,
  ownStoryTextSchema,
  storyEditSchema,
  type StoryEdit,
} from "@sumizora/core";
import { z } from "zod";

import type { UserContext } from "@/services/account/user-context";
import { splitIntoBatches } from "@/services/split-into-batches";
import { STORAGE_FULL_MESSAGE } from "@/services/storage/device-storage";
import { downloadPages } from "@/services/sync/download-pages";

const CURSOR_KEY = "story-cursor";

const cursorSchema = z.int().min(0);
const entrySchema = z.object({ edit: storyEditSchema, isSynced: z.boolean() });

type Entry = z.infer<typeof entrySchema>;

export function createOwnStories({ ports, api, storage, requestSync }: UserContext) {
  // MMKV's web keys cannot contain a backslash, and the server accepts any kanji id.
  function readEntry(kanjiId: string): Entry | undefined {
    return storage.stories.read(encodeURIComponent(kanjiId), entrySchema);
  }

  function writeEntry(entry: Entry): boolean {
    return storage.stories.write(encodeURIComponent(entry.edit.kanjiId), entry);
  }

  function listEntries(): Entry[] {
    return storage.stories
      .listKeys()
      .flatMap((key) => storage.stories.read(key, entrySchema) ?? []);
  }

  function listEdits(): StoryEdit[] {
    return listEntries().map(({ edit }) => edit);
  }

  /** Null or blank `text` restores the bundled story. Returns false when the device is full. */
  function saveStory(kanjiId: string, text: string | null): boolean {
    const value = text?.trim() ? ownStoryTextSchema.parse(text) : null;
    const edit = { kanjiId, ...createEdit(value, ports.clock.now(), readEntry(kanjiId)?.edit) };
    const isSaved = writeEntry({ edit, isSynced: false });
    if (isSaved) requestSync("stories");
    else ports.showToast({ message: STORAGE_FULL_MESSAGE });
    return isSaved;
  }

  /** Returns whether the device and the server hold the same edits afterwards. */
  async function exchangeEdits(uploads: StoryEdit[], cursor: number): Promise<boolean> {
    for (const batch of splitIntoBatches(uploads, MAX_STORY_BATCH_SIZE)) {
      await api.uploadStories(batch);
    }
    const download = await downloadPages(api.fetchStoryPage, (page) => page.stories, cursor);
    for (const edit of download.rows) {
      const localEdit = readEntry(edit.kanjiId)?.edit;
      if (!localEdit || !isLaterEdit(localEdit, edit)) writeEntry({ edit, isSynced: true });
    }
    storage.account.write(CURSOR_KEY, download.cursor);
    return areDigestsEqual(getStoryDigest(listEdits()), download.digest);
  }

  async function sync() {
    const unsentEdits = listEntries().flatMap(({ edit, isSynced }) => (isSynced ? [] : edit));
    const cursor = storage.account.read(CURSOR_KEY, cursorSchema) ?? 0;
    const isConsistent = await exchangeEdits(unsentEdits, cursor);
    if (!isConsistent) await exchangeEdits(listEdits(), 0);
  }

  return {
    getStory: (kanjiId: string) => readEntry(kanjiId)?.edit.value ?? null,
    saveStory,
    listEdits,
    subscribe: storage.stories.subscribe,
    reload: storage.stories.notifyListeners,
    sync,
  };
}
