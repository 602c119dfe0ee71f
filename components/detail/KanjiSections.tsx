import { CataloguePending } from "@/components/kanji/CataloguePending";
import { ReadingsCard } from "@/components/kanji/ReadingsCard";
import { SpokenRow } from "@/components/kanji/SpokenRow";
import { WordText } from "@/components/kanji/WordText";
import { KanjiSetsCard } from "@/components/sets/KanjiSetsCard";
import { TrickyNotice } from "@/components/sets/TrickyNotice";
import { ListCard } from "@/components/ui/ListCard";
import { Section } from "@/components/ui/Section";
import { useKanji } from "@/hooks/useCatalogue";

import { OverviewCard } from "./OverviewCard";
import { RelatedSections } from "./RelatedSections";
import { SkillsSection } from "./SkillsSection";
import { StorySection } from "./StorySection";
import { StrokeOrderSection } from "./StrokeOrderSection";

export function KanjiSections({ id }: { id: string }) {
  const kanji = useKanji(id);
  if (!kanji) return <CataloguePending />;
  return (
    <>
      <OverviewCard kanji={kanji} />
      <TrickyNotice kanjiId={id} />
      <StorySection kanji={kanji} />
      {!kanji.isRadical && (
        <Section title="Readings">
          <ReadingsCard kanji={kanji} />
        </Section>
      )}
      {kanji.words.length > 0 && (
        <Section title="Words">
          <ListCard>
            {kanji.words.map((word) => (
              <SpokenRow key={word.id} speechText={word.speechText}>
                <WordText word={word} />
              </SpokenRow>
            ))}
          </ListCard>
        </Section>
      )}
      <SkillsSection kanji={kanji} />
      <KanjiSetsCard kanjiId={id} />
      <StrokeOrderSection kanji={kanji} />
      <RelatedSections kanji={kanji} />
    </>
  );
}
