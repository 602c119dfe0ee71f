import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import { LINK_STYLES, type LinkKind } from "@/components/sky/link-styles";
import { LinkPath } from "@/components/sky/Links";

import { SkyText } from "./SkyText";

interface SkyKeyProps {
  /** The kinds of line that are drawn. */
  kinds: readonly LinkKind[];
  hasHint: boolean;
}

export function SkyKey({ kinds, hasHint }: SkyKeyProps) {
  return (
    <View style={styles.key}>
      <View style={styles.entries}>
        {kinds.map((kind) => (
          <KeyEntry key={kind} kind={kind} />
        ))}
      </View>
      {hasHint && <SkyText>Hold a star for more</SkyText>}
    </View>
  );
}

/** A sample of one kind of line, and its name. */
export function KeyEntry({ kind }: { kind: LinkKind }) {
  return (
    <View style={styles.entry}>
      <Svg width={18} height={4} aria-hidden>
        <LinkPath kind={kind} scale={1} d="M1.5 2h15" />
      </Svg>
      <SkyText variant="micro">{LINK_STYLES[kind].label}</SkyText>
    </View>
  );
}

const styles = StyleSheet.create({
  key: { flex: 1, gap: 2, pointerEvents: "none" },
  entries: { flexDirection: "row", flexWrap: "wrap", columnGap: 8, rowGap: 2 },
  entry: { flexDirection: "row", alignItems: "center", gap: 4 },
});
