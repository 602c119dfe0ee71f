import { planSession, type PlanOptions } from "@sumizora/core";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { LearnerSky } from "@/components/sky/LearnerSky";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EqualRow } from "@/components/ui/EqualRow";
import { Icon } from "@/components/ui/Icon";
import { GAP } from "@/constants/layout";
import { SKY_COLORS } from "@/constants/palette";
import { useAccess } from "@/hooks/useAccess";
import { useSettings } from "@/hooks/useSettings";
import { usePlanOptions } from "@/hooks/useStudyScope";
import { useUserServices } from "@/hooks/useUserServices";
import { formatCount } from "@/services/format";

import { DailySizeStepper } from "./DailySizeStepper";
import { TodayGain } from "./TodayGain";
import type { StudyHome } from "./useStudyHome";

export function TodayCard(home: StudyHome) {
  const { mainAction, isDone, startSession, resumeSession } = home;
  const { settings } = useSettings();
  const { access } = useAccess();
  const isRevalidating = useStore(
    useUserServices().entitlement.store,
    (state) => state.isRevalidating,
  );
  const planOptions = usePlanOptions();

  const message = getInvitation(home);
  const mainVariant = isDone ? "sky" : "primary";

  return (
    <Card style={styles.card}>
      <View style={styles.sky}>
        <LearnerSky />
      </View>
      <View style={styles.sizeRow}>
        <View style={styles.size}>
          <View style={styles.status}>
            {isDone && <Icon name="checkmark-circle" size={16} color="starGlow" />}
            <AppText variant="callout" color="skyMuted" style={styles.statusText}>
              {isDone ? "Done for today" : "Today’s session"}
            </AppText>
          </View>
          <AppText variant="title" color="skyText" aria-live="polite">
            {formatCount(settings.dailySize, "item")}
          </AppText>
        </View>
        <DailySizeStepper surface="sky" />
      </View>
      {isDone && <TodayGain />}
      {!isDone && message !== undefined && (
        <AppText variant="callout" color="skyMuted">
          {message}
        </AppText>
      )}
      <EqualRow>
        <Button
          label="Start"
          variant={mainAction === "standard" ? mainVariant : "sky"}
          isLoading={isRevalidating}
          onPress={() => startSession("standard")}
        />
        {mainAction === "strengthen" && (
          <Button
            label="Strengthen"
            variant={mainVariant}
            isLoading={isRevalidating}
            onPress={() => startSession("strengthen")}
          />
        )}
        {mainAction === "resume" && <Button label="Resume" onPress={resumeSession} />}
      </EqualRow>
      {mainAction === "strengthen" && <Footnote text={describeModes(planOptions)} />}
      {access === "stale" && !isRevalidating && (
        <Footnote text="We couldn’t check your subscription, so sessions hold only the free kanji for now." />
      )}
    </Card>
  );
}

function Footnote({ text }: { text: string }) {
  return (
    <AppText variant="caption" color="skyMuted" align="center">
      {text}
    </AppText>
  );
}

function getInvitation({ mainAction, isReturning, isBeginner }: StudyHome): string | undefined {
  if (mainAction === "resume") return "Your session is just where you left it.";
  if (mainAction === "strengthen") return "A good day to brighten your stars.";
  if (isReturning) return "Welcome back. Your sky is just as you left it.";
  return isBeginner ? "Simple shapes first. They build all the rest." : undefined;
}

/** Says how Strengthen differs from Start. */
function describeModes(options: PlanOptions): string {
  const strengthenCount = planSession("strengthen", options).lessons.length;
  const startCount = planSession("standard", options).lessons.length;
  if (strengthenCount === startCount) return "Strengthen reviews your weakest items first.";
  return `Strengthen: mostly review, with ${strengthenCount} new. Start: ${startCount} new.`;
}

const styles = StyleSheet.create({
  card: { gap: GAP, paddingTop: 64, overflow: "hidden", backgroundColor: SKY_COLORS.skyEdge },
  // A fixed height keeps the stars from showing behind a message or enlarged text.
  sky: { position: "absolute", top: 0, left: 0, right: 0, height: 120 },
  sizeRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-end", gap: GAP },
  size: { flexGrow: 1, flexShrink: 1 },
  status: { flexDirection: "row", alignItems: "center", gap: 4 },
  statusText: { flexShrink: 1 },
});
