import { StyleSheet, View } from "react-native";

import { LearnerSky } from "@/components/sky/LearnerSky";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EqualRow } from "@/components/ui/EqualRow";
import { GAP } from "@/constants/layout";
import { SKY_COLORS } from "@/constants/palette";
import { useSettings } from "@/hooks/useSettings";
import { formatCount } from "@/services/format";

import { DailySizeStepper } from "./DailySizeStepper";
import type { StudyHome } from "./useStudyHome";

export function TodayCard(home: StudyHome) {
  const { mainAction, isRestoring, startSession, resumeSession } = home;
  const { settings } = useSettings();
  const message = getMessage(home);

  return (
    <Card style={styles.card}>
      <View style={styles.sky}>
        <LearnerSky />
      </View>
      <View style={styles.sizeRow}>
        <View style={styles.size}>
          <AppText variant="caption" color="skyMuted">
            Today’s session
          </AppText>
          <AppText variant="title" color="skyText" aria-live="polite">
            {formatCount(settings.dailySize, "item")}
          </AppText>
        </View>
        <DailySizeStepper surface="sky" />
      </View>
      {message !== undefined && (
        <AppText variant="callout" color="skyMuted">
          {message}
        </AppText>
      )}
      <EqualRow>
        <Button
          label="Start"
          variant={mainAction === "standard" ? "primary" : "sky"}
          isLoading={isRestoring}
          onPress={() => startSession("standard")}
        />
        {mainAction === "strengthen" && (
          <Button
            label="Strengthen"
            isLoading={isRestoring}
            onPress={() => startSession("strengthen")}
          />
        )}
        {mainAction === "resume" && <Button label="Resume" onPress={resumeSession} />}
      </EqualRow>
    </Card>
  );
}

function getMessage({ mainAction, isReturning, canStrengthen }: StudyHome): string | undefined {
  if (mainAction === "resume") return "Your session is just where you left it.";
  if (mainAction === "strengthen") return "A good day to brighten your stars.";
  if (isReturning) return "Welcome back. Your sky is just as you left it.";
  return canStrengthen ? undefined : "Simple shapes first. They build all the rest.";
}

const styles = StyleSheet.create({
  card: { gap: GAP, paddingTop: 112, overflow: "hidden", backgroundColor: SKY_COLORS.skyEdge },
  // A fixed height keeps the stars from showing behind a message or enlarged text.
  sky: { position: "absolute", top: 0, left: 0, right: 0, height: 200 },
  sizeRow: { flexDirection: "row", alignItems: "flex-end", gap: GAP },
  size: { flex: 1 },
});
