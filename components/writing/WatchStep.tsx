import type { Kanji } from "@sumizora/core";
import { useState } from "react";

import { AnimatedFigure } from "@/components/kanji/AnimatedFigure";
import { Button } from "@/components/ui/Button";
import { EqualRow } from "@/components/ui/EqualRow";
import { formatCount } from "@/services/format";

import { WATCH_FEEDBACK } from "./feedback";
import { FeedbackCard } from "./FeedbackCard";
import { Paper } from "./Paper";
import { WritingLayout } from "./WritingLayout";
import { WritingPrompt } from "./WritingPrompt";

interface WatchStepProps {
  kanji: Kanji;
  onExit: () => void;
}

export function WatchStep({ kanji, onExit }: WatchStepProps) {
  const [replayCount, setReplayCount] = useState(0);
  const title = `Watch its ${formatCount(kanji.strokeCount, "stroke")}`;
  return (
    <WritingLayout
      prompt={<WritingPrompt kanji={kanji} />}
      renderCanvas={(size) => (
        <Paper size={size}>
          <AnimatedFigure key={replayCount} kanji={kanji} size={size} pace="slow" />
        </Paper>
      )}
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
    >
      <FeedbackCard feedback={{ ...WATCH_FEEDBACK, title }} />
    </WritingLayout>
  );
}
