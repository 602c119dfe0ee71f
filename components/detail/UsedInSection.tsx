import { groupUsersBySound, type Kanji } from "@sumizora/core";
import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { ReadingsText } from "@/components/kanji/ReadingsText";
import { AppText } from "@/components/ui/AppText";
import { ListCard } from "@/components/ui/ListCard";
import { Section } from "@/components/ui/Section";
import { GAP, GUTTER } from "@/constants/layout";
import { useCatalogue } from "@/hooks/useCatalogue";

import { TileGrid } from "./TileGrid";
import { TileSection } from "./TileSection";

const TITLE = "Used in";

/** The items that are built from `part`, grouped by sound if it gives them one. */
export function UsedInSection({ part }: { part: Kanji }) {
  const catalogue = useCatalogue();
  if (!catalogue) return null;
  const { families, exceptions, others } = groupUsersBySound(part, catalogue);
  if (families.length === 0) return <TileSection title={TITLE} ids={part.usedInIds} />;

  return (
    <Section title={TITLE}>
      <ListCard>
        {families.map(({ reading, members }) => (
          <SoundGroup key={reading} title="Sound family" reading={reading}>
            <TileGrid items={members} />
          </SoundGroup>
        ))}
        {exceptions.length > 0 && (
          <SoundGroup title="Exceptions, with another sound">
            <TileGrid items={exceptions} getDetail={(kanji) => kanji.onReadings[0]} />
          </SoundGroup>
        )}
        {others.length > 0 && (
          <SoundGroup title="Others">
            <TileGrid items={others} />
          </SoundGroup>
        )}
      </ListCard>
    </Section>
  );
}

function SoundGroup({
  title,
  reading,
  children,
}: PropsWithChildren<{ title: string; reading?: string }>) {
  return (
    <View>
      <View style={styles.header}>
        <AppText variant="calloutStrong" role="heading" aria-level={3} style={styles.title}>
          {title}
        </AppText>
        {reading !== undefined && <ReadingsText readings={[reading]} variant="callout" />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: GAP,
  },
  title: { flexShrink: 1 },
});
