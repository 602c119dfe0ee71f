import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { ListRow } from "@/components/ui/ListRow";

import { useTextReader } from "./useTextReader";

/** A kanji that the course does not teach, and that therefore has no page. */
export function OtherKanjiRow({ character }: { character: string }) {
  const kanji = useTextReader(true)?.describeKanji(character);
  return (
    <ListRow
      leading={
        <AppText allowFontScaling={false} style={styles.glyph}>
          {character}
        </AppText>
      }
      label={kanji?.meaning ?? "Not in the course"}
      detail={kanji?.readings}
    />
  );
}

const styles = StyleSheet.create({
  glyph: { fontSize: 32, lineHeight: 46 },
});
