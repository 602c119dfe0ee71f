import { getGoalOutlook, type JlptLevel, type LocalDate } from "@sumizora/core";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { NotFoundScreen } from "@/components/navigation/NotFoundScreen";
import { useLevelParam } from "@/components/sets/useLevelParam";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ListCard } from "@/components/ui/ListCard";
import { Sheet } from "@/components/ui/Sheet";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useSettings } from "@/hooks/useSettings";
import { navigateBack } from "@/services/navigation";

import { DateRow } from "./DateRow";
import { describeForecast, describeOutlook, getFinishDate } from "./describe-goal";
import { useLevelGoal } from "./useLevelGoal";

export function GoalSheet() {
  const level = useLevelParam();
  if (!level) return <NotFoundScreen />;
  return (
    <Sheet title={`Your N${level} goal`}>
      <GoalForm level={level} />
    </Sheet>
  );
}

function GoalForm({ level }: { level: JlptLevel }) {
  const { forecast, goalDate, saveGoal, deleteGoal } = useLevelGoal(level);
  const { settings, updateSettings } = useSettings();
  const [chosenDate, setChosenDate] = useState<LocalDate>();
  const [isSizeAccepted, setIsSizeAccepted] = useState(false);

  const defaultDate = goalDate && goalDate >= forecast.today ? goalDate : getFinishDate(forecast);
  const date = chosenDate ?? defaultDate;
  const outlook = getGoalOutlook(date, forecast);
  const largerSize =
    outlook.status === "reachable" && outlook.dailySize > settings.dailySize
      ? outlook.dailySize
      : null;

  function submitGoal(): void {
    const isSizeChanged = largerSize !== null && isSizeAccepted;
    // An edit that changes nothing would still supersede a newer one from another device.
    const hasChanges = date !== goalDate || isSizeChanged;
    if (hasChanges && !saveGoal(date)) return;
    if (isSizeChanged) updateSettings({ dailySize: largerSize });
    navigateBack();
  }

  return (
    <>
      <ListCard>
        <DateRow label="Finish by" date={date} minDate={forecast.today} onChange={setChosenDate} />
      </ListCard>
      <Card aria-live="polite" style={styles.outlook}>
        <AppText variant="bodyStrong">{describeOutlook(date, forecast)}</AppText>
        <AppText variant="callout" color="muted">
          {describeForecast(forecast)}
          {!forecast.pace.isMeasured && " After a week of study, we’ll use your own pace."}
        </AppText>
      </Card>
      {largerSize !== null && (
        <ListCard>
          <SwitchRow
            label={`Make my sessions ${largerSize} items`}
            detail={`They are ${settings.dailySize} now.`}
            value={isSizeAccepted}
            onChange={setIsSizeAccepted}
          />
        </ListCard>
      )}
      <Button label="Save goal" disabled={outlook.status === "expired"} onPress={submitGoal} />
      {goalDate !== undefined && (
        <Button
          label="Remove goal"
          variant="danger"
          onPress={() => deleteGoal() && navigateBack()}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  outlook: { gap: 4 },
});
