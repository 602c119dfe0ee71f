import { useEffect, useState } from "react";

import { navigateBack } from "@/services/navigation";

/**
 * `closeScreen` closes a modal or a sheet, and calls `onClosed` once it has unmounted. Only then
 * does the router resolve a page that the tabs share, such as a kanji's, to the tab in view.
 */
export function useCloseScreen() {
  const [request, setRequest] = useState<{ onClosed?: () => void }>();

  // In an effect, so that a guard that depends on `isClosing` is released first.
  useEffect(() => {
    if (!request) return;
    navigateBack();
    return request.onClosed;
  }, [request]);

  return {
    isClosing: request !== undefined,
    closeScreen: (onClosed?: () => void) => setRequest((pending) => pending ?? { onClosed }),
  };
}
