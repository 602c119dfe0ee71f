import type { Kanji } from "@sumizora/core";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { FullScreen } from "@/components/ui/FullScreen";
import { IconButton } from "@/components/ui/IconButton";
import { Segments } from "@/components/ui/Segments";
import { COLUMN_STYLE, GAP } from "@/constants/layout";
import { navigateBack } from "@/services/navigation";

import { usePracticeRecorder } from "./usePracticeRecorder";
import { WatchStep } from "./WatchStep";
import { WriteStep } from "./WriteStep";

const STEPS = [
  { value: "watch", label: "Watch" },
  { value: "trace", label: "Trace" },
  { value: "memory", label: "Memory" },
] as const;

type Step = (typeof STEPS)[number]["value"];

/** Watch, trace, then write from memory. */
export function WritingPractice({ kanji }: { kanji: Kanji }) {
  const [step, setStep] = useState<Step>("watch");
  const recordOutcome = usePracticeRecorder(kanji.id);

  const stepProps = { kanji, recordOutcome };
  return (
    <FullScreen>
      <View style={styles.header}>
        <IconButton icon="close" label="Close" onPress={navigateBack} />
        <View style={styles.fill}>
          <Segments<Step>
            label="Practise writing"
            options={STEPS}
            value={step}
            onChange={setStep}
          />
        </View>
      </View>
      {step === "watch" && <WatchStep kanji={kanji} onExit={() => setStep("trace")} />}
      {step === "trace" && (
        <WriteStep {...stepProps} hasGuide exitLabel="Next" onExit={() => setStep("memory")} />
      )}
      {step === "memory" && (
        <WriteStep {...stepProps} hasGuide={false} exitLabel="Done" onExit={navigateBack} />
      )}
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    ...COLUMN_STYLE,
    flexDirection: "row",
    alignItems: "center",
    gap: GAP,
    paddingBottom: GAP,
  },
});
