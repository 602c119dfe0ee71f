import { useEffect, useState, type PropsWithChildren } from "react";

import { useHasAppeared } from "@/hooks/useHasAppeared";
import { VisibilityContext } from "@/providers/VisibilityContext";

import { HideableView } from "./HideableView";

/**
 * Renders `children` once, hidden and in the background. That evaluates their modules and registers
 * their styles, which would otherwise delay the input that first shows them.
 */
export function WarmUp({ children }: PropsWithChildren) {
  const hasAppeared = useHasAppeared();
  const [isDone, setIsDone] = useState(false);
  useEffect(() => {
    if (hasAppeared) requestAnimationFrame(() => setIsDone(true));
  }, [hasAppeared]);

  if (!hasAppeared || isDone) return null;
  return (
    <HideableView isVisible={false}>
      <VisibilityContext value={false}>{children}</VisibilityContext>
    </HideableView>
  );
}
