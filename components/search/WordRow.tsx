import { formatWordRomaji, type WordMatch } from "@sumizora/core";
import { router } from "expo-router";

import { AppText } from "@/components/ui/AppText";
import { ListRow } from "@/components/ui/ListRow";
import { useSettings } from "@/hooks/useSettings";

export function WordRow({ match: { headword, forms } }: { match: WordMatch }) {
  const { romajiEnabled } = useSettings().settings;
  const { text, reading, gloss } = headword;
  const readings = [reading !== text && reading, romajiEnabled && formatWordRomaji(headword)];
  const detail = forms.length > 0 ? `${gloss} · ${forms.join(", ")}` : gloss;
  return (
    <ListRow
      aria-label={`Word ${text}, ${reading}, ${detail}`}
      label={
        <>
          <AppText>{text}</AppText>{" "}
          <AppText variant="callout" color="muted">
            {readings.filter(Boolean).join(" ")}
          </AppText>
        </>
      }
      detail={detail}
      onPress={() => router.push({ pathname: "/word", params: { text, reading } })}
    />
  );
}
