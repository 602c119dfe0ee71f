import type { Kanji } from "@sumizora/core";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AnimatedStroke } from "@/components/kanji/AnimatedStroke";
import { KanjiFigure } from "@/components/kanji/KanjiFigure";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { Section } from "@/components/ui/Section";
import { GAP } from "@/constants/layout";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useTheme } from "@/hooks/useTheme";

import { StrokeNumbers } from "./StrokeNumbers";

const FIGURE_SIZE = 256;
const STEP_SPEED = 0.6;

export function StrokeOrderSection({ kanji }: { kanji: Kanji }) {
  const { colors } = useTheme();
  const { strokes, formNote } = kanji;
  // Step 0 shows the finished kanji, and step n draws stroke n. The steps form a cycle.
  const [step, setStep] = useState(0);
  const stepCount = strokes.length + 1;
  const currentStroke = strokes[step - 1];
  const stepText = step === 0 ? undefined : `Stroke ${step} of ${strokes.length}`;
  useAnnouncement(stepText);

  return (
    <Section title="Stroke order">
      <Card style={styles.card}>
        <KanjiFigure
          kanji={kanji}
          size={FIGURE_SIZE}
          isPlain
          visibleStrokeCount={step === 0 ? undefined : step - 1}
        >
          {currentStroke !== undefined && (
            <AnimatedStroke
              key={step}
              path={currentStroke}
              color={colors.accent}
              speed={STEP_SPEED}
            />
          )}
          <StrokeNumbers strokes={strokes} count={step === 0 ? strokes.length : step} />
        </KanjiFigure>
        <View style={styles.controls}>
          <IconButton
            icon="chevron-back"
            label="Previous stroke"
            color="accent"
            background="fill"
            onPress={() => setStep((step + stepCount - 1) % stepCount)}
          />
          <AppText
            variant="callout"
            color="muted"
            align="center"
            aria-live="polite"
            style={styles.status}
          >
            {stepText ?? "Step by step"}
          </AppText>
          <IconButton
            icon="chevron-forward"
            label="Next stroke"
            color="accent"
            background="fill"
            onPress={() => setStep((step + 1) % stepCount)}
          />
        </View>
        {formNote !== undefined && (
          <AppText variant="callout" color="muted">
            {formNote}
          </AppText>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: GAP },
  controls: { width: FIGURE_SIZE, flexDirection: "row", alignItems: "center" },
  status: { flex: 1 },
});
