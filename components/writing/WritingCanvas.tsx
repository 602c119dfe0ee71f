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

interface HintProps {
  writing: WritingController;
  /** Marks the start of every stroke, not only after a miss. */
  showsEveryStart?: boolean;
}

export function WritingCanvas({ size, ...hintProps }: HintProps & { size: number }) {
  const { writing } = hintProps;
  const { kanji } = writing;
  const isDemonstrating = writing.attempt.status === "demonstrating";

  return (
    <InkCanvas
      size={size}
      accessibilityLabel={`Canvas for writing “${kanji.keyword}”`}
      // Without a guide the ink stays as drawn, since the next stroke is placed relative to it.
      strokes={writing.hasGuide || isDemonstrating ? [] : writing.attempt.accepted}
      overlay={!isDemonstrating && <HintLayer {...hintProps} />}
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
        <GuideLayer writing={writing} />
      )}
    </InkCanvas>
  );
}

function GuideLayer({ writing }: { writing: WritingController }) {
  const { colors } = useTheme();
  const { kanji, hasGuide, isComplete } = writing;
  if (!hasGuide && !isComplete) return null;
  return (
    <StrokeLayer>
      <G transform={getModelTransform(writing)}>
        <StaticStroke path={kanji.strokes.join("")} color={colors.guide} testID="guide" />
        {hasGuide && <WrittenStrokes writing={writing} />}
      </G>
    </StrokeLayer>
  );
}

/** Lies over the ink, because many strokes start on an earlier one. */
function HintLayer({ writing, showsEveryStart = false }: HintProps) {
  const { colors } = useTheme();
  const { accepted, miss, missCount } = writing.attempt;
  const expectedPath = writing.kanji.strokes[accepted.length];
  if (expectedPath === undefined || !(miss || showsEveryStart)) return null;
  return (
    <StrokeLayer>
      {miss && <MissedStroke key={missCount} drawn={miss.points} />}
      <G transform={getModelTransform(writing)}>
        {miss && (
          <G testID="stroke-hint">
            <AnimatedStroke
              key={missCount}
              path={expectedPath}
              color={colors.accent}
              speed={HINT_SPEED}
            />
          </G>
        )}
        <StartDot path={expectedPath} />
      </G>
    </StrokeLayer>
  );
}

function getModelTransform(writing: WritingController): string {
  const { scale, offset } = getModelAlignment(writing);
  return `translate(${offset.x} ${offset.y}) scale(${scale})`;
}
