import {
  formatReading,
  formatWordRomaji,
  getReadingInWord,
  type Kanji,
  type Word,
} from "@sumizora/core";

import { Glyph } from "@/components/kanji/Glyph";
import { SpeakButton } from "@/components/kanji/SpeakButton";
import { AppText } from "@/components/ui/AppText";
import { ListCard } from "@/components/ui/ListCard";
import { ListRow } from "@/components/ui/ListRow";
import { useKanji } from "@/hooks/useCatalogue";
import { useSettings } from "@/hooks/useSettings";
import { useTheme } from "@/hooks/useTheme";

import { FigureCard } from "./FigureCard";
import { openItemSheet } from "./open-item-sheet";
import { getSegmentColor, WordFigure } from "./WordFigure";

interface WordAnswerProps {
  word: Word;
  caption: string;
  badge: string;
}

/** A word with its reading and meaning, above a row for each of its kanji. */
export function WordAnswer({ word, caption, badge }: WordAnswerProps) {
  const { romajiEnabled } = useSettings().settings;
  return (
    <>
      <FigureCard caption={caption} badge={badge}>
        <WordFigure word={word} />
        {romajiEnabled && (
          <AppText color="muted" align="center">
            {formatWordRomaji(word)}
          </AppText>
        )}
        <AppText variant="title" align="center" role="heading" aria-level={2}>
          {word.gloss}
        </AppText>
        <SpeakButton text={word.speechText} />
      </FigureCard>
      <ListCard>
        {word.kanjiIds.map((kanjiId) => (
          <WordKanjiRow key={kanjiId} word={word} kanjiId={kanjiId} />
        ))}
      </ListCard>
    </>
  );
}

function WordKanjiRow({ word, kanjiId }: { word: Word; kanjiId: string }) {
  const theme = useTheme();
  const { romajiEnabled } = useSettings().settings;
  const kanji = useKanji(kanjiId);
  if (!kanji) return null;
  return (
    <ListRow
      leading={<Glyph item={kanji} size={34} color={getSegmentColor(theme, word, kanjiId)} />}
      label={kanji.keyword}
      detail={describeReading(word, kanji, romajiEnabled)}
      onPress={() => openItemSheet(kanjiId)}
    />
  );
}

function describeReading(word: Word, kanji: Kanji, romajiEnabled: boolean): string {
  const { segment, isAltered, soundPartId, otherReading } = getReadingInWord(word, kanji);
  const sound = formatReading(segment.reading, romajiEnabled);
  if (segment.dictionaryReading === undefined) {
    return `${segment.text} has a special reading here, ${sound}`;
  }
  const reading = formatReading(segment.dictionaryReading, romajiEnabled);
  if (isAltered) return `${sound} here, from ${reading}`;
  if (soundPartId) return `${reading}, like its part ${soundPartId}`;
  if (!otherReading) return reading;

  const otherKana = formatReading(otherReading.text, romajiEnabled);
  const otherWord = otherReading.word.text;
  if (otherWord === word.text) return `${reading} here, and also read ${otherKana}`;
  if (otherWord === kanji.id) return `${reading} here, and ${otherKana} on its own`;
  return `${reading} here, and ${otherKana} as in ${otherWord}`;
}
