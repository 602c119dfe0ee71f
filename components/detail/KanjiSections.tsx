import { CataloguePending } from "@/components/kanji/CataloguePending";
import { ReadingsCard, WordRow } from "@/components/kanji/ReadingsCard";
import { ListCard } from "@/components/ui/ListCard";
import { Section } from "@/components/ui/Section";
import { useKanji } from "@/hooks/useCatalogue";
import { useHasAppeared } from "@/hooks/useHasAppeared";

import { OverviewCard } from "./OverviewCard";
import { RelatedSections } from "./RelatedSections";
import { StorySection } from "./StorySection";
import { StrokeOrderSection } from "./StrokeOrderSection";

export function KanjiSections({ id }: { id: string }) {
  const kanji = useKanji(id);
  const hasAppeared = useHasAppeared();
  if (!kanji) return <CataloguePending />;
  return (
    <>
      <OverviewCard kanji={kanji} />
      {hasAppeared && <StorySection kanji={kanji} />}
      {hasAppeared && !kanji.isRadical && (
        <Section title="Readings">
          <ReadingsCard kanji={kanji} />
        </Section>
      )}
      {hasAppeared && kanji.words.length > 0 && (
        <Section title="Words">
          <ListCard>
            {kanji.words.map((word) => (
              <WordRow key={word.text + word.reading} word={word} />
            ))}
          </ListCard>
        </Section>
      )}
      {hasAppeared && <StrokeOrderSection kanji={kanji} />}
      {hasAppeared && <RelatedSections kanji={kanji} />}
    </>
  );
}
