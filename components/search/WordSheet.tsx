import { alignRuby, formatWordRomaji, type Finder, type Headword } from "@sumizora/core";
import { useLocalSearchParams } from "expo-router";
import { StyleSheet, View } from "react-native";
import { z } from "zod";

import { RubyText } from "@/components/kanji/RubyText";
import { SpeakButton } from "@/components/kanji/SpeakButton";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListCard } from "@/components/ui/ListCard";
import { ResourcePending } from "@/components/ui/ResourcePending";
import { Sheet } from "@/components/ui/Sheet";
import { useCatalogue } from "@/hooks/useCatalogue";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { useSettings } from "@/hooks/useSettings";
import { textReaderResource } from "@/services/finder";
import { openKanjiPage } from "@/services/navigation";

import { FinderPending } from "./FinderPending";
import { KanjiResultRow } from "./KanjiResultRow";
import { OtherKanjiRow } from "./OtherKanjiRow";
import { useFinder } from "./useFinder";
import { useTextReader } from "./useTextReader";

const MAX_PARAM_LENGTH = 100;
/** A link may hold anything. */
const paramSchema = z.string().max(MAX_PARAM_LENGTH).catch("");
const paramsSchema = z.object({ text: paramSchema, reading: paramSchema });

export function WordSheet() {
  const finder = useFinder();
  return <Sheet title="Word">{finder ? <WordLookup finder={finder} /> : <FinderPending />}</Sheet>;
}

function WordLookup({ finder }: { finder: Finder }) {
  const { text, reading } = paramsSchema.parse(useLocalSearchParams());
  const indexedWord = finder.lookUpWord(text, reading);
  const needsDictionary = !indexedWord && text !== "";
  const reader = useTextReader(needsDictionary);
  const word = indexedWord ?? reader?.lookUpWord(text, reading);

  if (word) return <WordDetails finder={finder} word={word} />;
  if (needsDictionary && !reader) return <ResourcePending resource={textReaderResource} />;
  return (
    <EmptyState
      icon="help-circle-outline"
      title="We don’t have that word"
      message="Try it in Search, which also finds its kanji."
    />
  );
}

function WordDetails({ finder, word }: { finder: Finder; word: Headword }) {
  const { romajiEnabled } = useSettings().settings;
  const { closeScreen } = useCloseScreen();
  const courseWord = useCatalogue()?.words.find(
    ({ text, reading }) => text === word.text && reading === word.reading,
  );
  const kanjiIds = [...new Set(word.text)].flatMap(
    (character) => finder.resolveId(character) ?? [],
  );
  return (
    <>
      <Card style={styles.card}>
        <View style={styles.text}>
          <RubyText runs={courseWord?.segments ?? alignRuby(word.text, word.reading)} size={40} />
          {romajiEnabled && <AppText color="muted">{formatWordRomaji(word)}</AppText>}
          <AppText>{word.gloss}</AppText>
        </View>
        <SpeakButton text={courseWord?.speechText ?? word.reading} />
      </Card>
      <ListCard>
        {kanjiIds.map((id) => (
          <KanjiResultRow
            key={id}
            result={{ id }}
            onPress={() => closeScreen(() => openKanjiPage(id))}
          />
        ))}
        {finder.answerQuery(word.text).otherKanji.map((character) => (
          <OtherKanjiRow key={character} character={character} />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", paddingRight: 6 },
  text: { flex: 1, gap: 2 },
});
