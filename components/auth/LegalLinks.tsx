import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { TextButton } from "@/components/ui/TextButton";

import { useLegalPages } from "./useLegalPages";

export function LegalLinks() {
  const { openLegalPage } = useLegalPages();
  return (
    <View style={styles.row}>
      <TextButton role="link" label="Privacy" onPress={() => openLegalPage("privacy")} />
      <AppText variant="callout" color="muted" aria-hidden>
        ·
      </AppText>
      <TextButton role="link" label="Terms" onPress={() => openLegalPage("terms")} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 8 },
});
