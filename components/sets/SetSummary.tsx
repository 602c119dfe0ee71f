import { getSetProgress, listSetItems, type SetSource } from "@sumizora/core";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { TextButton } from "@/components/ui/TextButton";
import { GAP, MIN_TOUCH_SIZE } from "@/constants/layout";

import { describeStages, formatLearnedShare, SetProgressBar } from "./SetProgressBar";
import { useSetScope } from "./useSetScope";

interface SetSummaryProps {
  source: SetSource;
  /** Follows the counts. */
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function SetSummary({ source, message = "", action }: SetSummaryProps) {
  const scope = useSetScope();
  const progress = getSetProgress(listSetItems(source, scope), scope.itemStates);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="figure">{formatLearnedShare(progress)}</AppText>
        {action && <TextButton {...action} />}
      </View>
      <SetProgressBar progress={progress} style={styles.bar} />
      <AppText variant="callout" color="muted">
        {`${describeStages(progress)}. ${message}`.trim()}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 6 },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "space-between",
    columnGap: GAP,
  },
  bar: { marginBottom: GAP },
});
