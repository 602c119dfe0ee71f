import { MAX_OWN_STORY_LENGTH, type ImportedStory } from "@sumizora/core";

import { ListCard } from "@/components/ui/ListCard";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { formatNumber } from "@/services/format";
import { truncateText } from "@/services/truncate-text";

import type { StoryImport } from "./useStoryImport";

const MAX_EXCERPT_LENGTH = 15;

export function StoryOptions({ storyImport }: { storyImport: StoryImport }) {
  const { newStories, conflictingStories } = storyImport;
  if (newStories.length + conflictingStories.length === 0) return null;
  return (
    <ListCard>
      {newStories.length > 0 && (
        <SwitchRow
          label={`Save ${formatStoryCount(newStories.length)} as my own`}
          detail={describeStories(newStories)}
          value={storyImport.addsNew}
          onChange={storyImport.setAddsNew}
        />
      )}
      {conflictingStories.length > 0 && (
        <SwitchRow
          label={`Replace ${formatStoryCount(conflictingStories.length)} I already have`}
          detail={describeStories(conflictingStories)}
          value={storyImport.replacesExisting}
          onChange={storyImport.setReplacesExisting}
        />
      )}
    </ListCard>
  );
}

export function formatStoryCount(count: number): string {
  return `${formatNumber(count)} ${count === 1 ? "story" : "stories"}`;
}

function describeStories(stories: readonly ImportedStory[]): string {
  const description = `For ${formatKanji(stories)}`;
  const truncatedStories = stories.filter(({ isTruncated }) => isTruncated);
  if (truncatedStories.length === 0) return description;
  return `${description}\nShortened to ${MAX_OWN_STORY_LENGTH} characters: ${formatKanji(truncatedStories)}`;
}

function formatKanji(stories: readonly ImportedStory[]): string {
  return truncateText(stories.map(({ kanjiId }) => kanjiId).join(" "), MAX_EXCERPT_LENGTH);
}
