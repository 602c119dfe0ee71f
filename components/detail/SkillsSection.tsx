import { canReadWord, canWriteKanji, isLearned, type ItemState, type Kanji } from "@sumizora/core";

import { openItemSheet } from "@/components/session/open-item-sheet";
import { ListCard } from "@/components/ui/ListCard";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { useProgress } from "@/hooks/useProgress";
import { formatCount } from "@/services/format";

/** What the learner can do with a learned item, beyond its meaning. */
export function SkillsSection({ kanji }: { kanji: Kanji }) {
  const { itemStates, wordStates } = useProgress();
  const state = itemStates.get(kanji.id);
  if (!state || !isLearned(state)) return null;
  const readableCount = kanji.words.filter(({ id }) => canReadWord(wordStates.get(id))).length;

  return (
    <Section title="Your progress">
      <ListCard>
        <ListRow icon="brush-outline" label="Writing" value={describeWriting(state)} />
        {kanji.words.length > 0 && (
          <ListRow
            icon="chatbubble-outline"
            label="Reading"
            value={`${readableCount} of ${formatCount(kanji.words.length, "word")}`}
          />
        )}
        <ListRow
          icon="school-outline"
          label="Teach me again"
          aria-label="Teach me again"
          onPress={() => openItemSheet(kanji.id)}
        />
      </ListCard>
    </Section>
  );
}

function describeWriting(state: ItemState): string {
  if (canWriteKanji(state)) return "From memory";
  return state.writingPasses > 0 ? "With the guide" : "Not yet";
}
