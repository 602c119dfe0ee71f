import { CataloguePending } from "@/components/kanji/CataloguePending";
import { ReadingsCard, WordRow } from "@/components/kanji/ReadingsCard";
import { ListCard } from "@/components/ui/ListCard";
import { Section } from "@/components/ui/Section";
import { useKanji } from "@/hooks/useCatalogue";
import { useHasAppeared } from "@/hooks/useHasAppeared";
import { useIsVisible } from "@/hooks/useIsVisible";

import { OverviewCard } from "./OverviewCard";
import { RelatedSections } from "./RelatedSections";
import { StorySection } from "./StorySection";
import { StrokeOrderSection } from "./StrokeOrderSection";

export function KanjiSections({ id }: { id: string }) {
  const kanji = useKanji(id);
  const isVisible = useIsVisible();
  const showsDetails = useHasAppeared() && isVisible;
  if (!kanji) return <CataloguePending />;
  return (
    <>
      <OverviewCard kanji={kanji} />
      {showsDetails && <StorySection kanji={kanji} />}
      {showsDetails && !kanji.isRadical && (
        <Section title="Readings">
          <ReadingsCard kanji={kanji} />
        </Section>
      )}
      {showsDetails && kanji.words.length > 0 && (
        <Section title="Words">
          <ListCard>
            {kanji.words.map((word) => (
              <WordRow key={word.text + word.reading} word={word} />
            ))}
          </ListCard>
        </Section>
      )}
      {showsDetails && <StrokeOrderSection kanji={kanji} />}
      {showsDetails && <RelatedSections kanji={kanji} />}
    </>
  );
}
