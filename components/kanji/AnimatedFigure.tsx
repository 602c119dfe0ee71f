import type { Kanji } from "@sumizora/core";
import { useState } from "react";

import { useTheme } from "@/hooks/useTheme";

import { AnimatedStroke } from "./AnimatedStroke";
import { KanjiFigure } from "./KanjiFigure";
import { getStrokeColor } from "./part-colors";

const SPEEDS = { brisk: 1, slow: 0.45 };

interface AnimatedFigureProps {
  kanji: Kanji;
  size: number;
  pace: keyof typeof SPEEDS;
  onFinish?: () => void;
}

/** A kanji that draws itself, stroke by stroke. Change its key to play it again. */
export function AnimatedFigure({ kanji, size, pace, onFinish }: AnimatedFigureProps) {
  const theme = useTheme();
  const [drawnCount, setDrawnCount] = useState(0);
  const path = kanji.strokes[drawnCount];

  function advanceStroke(): void {
    setDrawnCount(drawnCount + 1);
    if (drawnCount + 1 === kanji.strokes.length) onFinish?.();
  }

  return (
    <KanjiFigure kanji={kanji} size={size} visibleStrokeCount={drawnCount}>
      {path !== undefined && (
        <AnimatedStroke
          key={drawnCount}
          path={path}
          color={getStrokeColor(theme, kanji, drawnCount)}
          speed={SPEEDS[pace]}
          onFinish={advanceStroke}
        />
      )}
    </KanjiFigure>
  );
}
