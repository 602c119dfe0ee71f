import type { Kanji } from "@sumizora/core";
import { useState } from "react";

import { AnimatedFigure } from "@/components/kanji/AnimatedFigure";
import { Button } from "@/components/ui/Button";
import { EqualRow } from "@/components/ui/EqualRow";
import { formatCount } from "@/services/format";

import { WATCH_FEEDBACK } from "./feedback";
import { Paper } from "./Paper";
import { WritingLayout } from "./WritingLayout";

interface WatchStepProps {
  kanji: Kanji;
  onExit: () => void;
}

export function WatchStep({ kanji, onExit }: WatchStepProps) {
  const [replayCount, setReplayCount] = useState(0);
  return (
    <WritingLayout
      kanji={kanji}
      renderCanvas={(size) => (
        <Paper size={size}>
          <AnimatedFigure key={replayCount} kanji={kanji} size={size} pace="slow" />
        </Paper>
      )}
      feedback={{
        ...WATCH_FEEDBACK,
        title: `Watch its ${formatCount(kanji.strokeCount, "stroke")}`,
      }}
      buttons={
        <EqualRow>
          <Button
            label="Replay"
            icon="refresh"
            variant="secondary"
            onPress={() => setReplayCount(replayCount + 1)}
          />
          <Button label="Trace it" onPress={onExit} />
        </EqualRow>
      }
    />
  );
}
