import { getModelAlignment } from "@sumizora/core";
import { View } from "react-native";
import { G } from "react-native-svg";

import { AnimatedFigure } from "@/components/kanji/AnimatedFigure";
import { AnimatedStroke } from "@/components/kanji/AnimatedStroke";
import { useTheme } from "@/hooks/useTheme";

import { InkCanvas } from "./InkCanvas";
import { MissedStroke } from "./MissedStroke";
import { StartDot } from "./StartDot";
import { StaticStroke } from "./StaticStroke";
import { StrokeLayer } from "./StrokeLayer";
import type { WritingController } from "./useWritingExercise";
import { WrittenStrokes } from "./WrittenStrokes";

const HINT_SPEED = 0.4;

interface AttemptProps {
  writing: WritingController;
  /** Marks the start of every stroke, not only after a miss. */
  showsEveryStart?: boolean;
}

export function WritingCanvas({ size, ...attemptProps }: AttemptProps & { size: number }) {
  const { writing } = attemptProps;
  const { kanji } = writing;
  const isDemonstrating = writing.attempt.status === "demonstrating";

  return (
    <InkCanvas
      size={size}
      accessibilityLabel={`Canvas for writing “${kanji.keyword}”`}
      // Without a guide the ink stays as drawn, since the next stroke is placed relative to it.
      strokes={writing.hasGuide || isDemonstrating ? [] : writing.attempt.accepted}
      onStroke={writing.actions.drawStroke}
    >
      {isDemonstrating ? (
        <View aria-hidden testID="demonstration">
          <AnimatedFigure
            kanji={kanji}
            size={size}
            pace="slow"
            onFinish={writing.actions.endDemonstration}
          />
        </View>
      ) : (
        <AttemptLayer {...attemptProps} />
      )}
    </InkCanvas>
  );
}

function AttemptLayer({ writing, showsEveryStart = false }: AttemptProps) {
  const { colors } = useTheme();
  const { kanji, hasGuide, isComplete } = writing;
  const { accepted, miss, missCount } = writing.attempt;
  const expectedPath = kanji.strokes[accepted.length];
  const { scale, offset } = getModelAlignment(writing);
  const modelTransform = `translate(${offset.x} ${offset.y}) scale(${scale})`;

  return (
    <StrokeLayer>
      <G transform={modelTransform}>
        {(hasGuide || isComplete) && (
          <StaticStroke path={kanji.strokes.join("")} color={colors.guide} testID="guide" />
        )}
        {hasGuide && <WrittenStrokes writing={writing} />}
      </G>
      {miss && <MissedStroke key={missCount} drawn={miss.points} />}
      <G transform={modelTransform}>
        {expectedPath !== undefined && miss && (
          <G testID="stroke-hint">
            <AnimatedStroke
              key={missCount}
              path={expectedPath}
              color={colors.accent}
              speed={HINT_SPEED}
            />
          </G>
        )}
        {expectedPath !== undefined && (miss || showsEveryStart) && (
          <StartDot path={expectedPath} />
        )}
      </G>
    </StrokeLayer>
  );
}
