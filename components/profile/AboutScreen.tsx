import Constants from "expo-constants";
import { openBrowserAsync } from "expo-web-browser";
import { StyleSheet } from "react-native";

import { useLegalPages } from "@/components/auth/useLegalPages";
import { ShowcaseSky } from "@/components/sky/ShowcaseSky";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { ListCard } from "@/components/ui/ListCard";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { CREDIT_SECTIONS } from "@/constants/credits";
import { SKY_COLORS } from "@/constants/palette";

export function AboutScreen() {
  const { openLegalPage } = useLegalPages();
  return (
    <Screen title="About" exit="back">
      <Card style={styles.banner}>
        <ShowcaseSky learnedFraction={0.12} />
        <AppText variant="title" color="skyText">
          Sumizora
        </AppText>
        <AppText variant="callout" color="skyMuted">
          {`墨空, “ink sky” · Version ${Constants.expoConfig?.version}`}
        </AppText>
      </Card>
      <ListCard>
        <ListRow label="Privacy" onPress={() => openLegalPage("privacy")} />
        <ListRow label="Terms" onPress={() => openLegalPage("terms")} />
      </ListCard>
      {CREDIT_SECTIONS.map(({ title, credits }) => (
        <Section key={title} title={title}>
          <ListCard>
            {credits.map(({ name, description, url }) => (
              <ListRow
                key={name}
                label={name}
                detail={description}
                onPress={() => openBrowserAsync(url)}
              />
            ))}
          </ListCard>
        </Section>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingTop: 120,
    overflow: "hidden",
    backgroundColor: SKY_COLORS.skyEdge,
  },
});
