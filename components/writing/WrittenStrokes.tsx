import { getStrokeColor } from "@/components/kanji/part-colors";
import { useTheme } from "@/hooks/useTheme";

import { SettlingStroke } from "./SettlingStroke";
import { StaticStroke } from "./StaticStroke";
import type { WritingController } from "./useWritingExercise";

/** The accepted strokes in the model's form. A clean attempt gets the parts' colours. */
export function WrittenStrokes({ writing }: { writing: WritingController }) {
  const theme = useTheme();
  const { kanji } = writing;
  const { accepted, status } = writing.attempt;
  const settlingIndex = status === "accepted" ? accepted.length - 1 : undefined;

  return kanji.strokes.map((path, index) => {
    const drawn = accepted[index];
    if (!drawn) return null;
    const color = writing.isClean ? getStrokeColor(theme, kanji, index) : theme.colors.text;
    return index === settlingIndex ? (
      <SettlingStroke key={index} drawn={drawn} modelPath={path} color={color} />
    ) : (
      <StaticStroke key={index} path={path} color={color} />
    );
  });
}
