import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef } from "react";

/** FlashList would otherwise follow the first visible row to its new rank. */
const FIXED_CONTENT_POSITION = { disabled: true };

/** Returns the props of a FlashList that shows its best match again whenever `ranking` changes. */
export function useRankedList<Item>(ranking: readonly Item[]) {
  const ref = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    // Scrolling forces a layout on the web, so a keystroke skips it when it can.
    if (ref.current?.getAbsoluteLastScrollOffset())
      ref.current.scrollToOffset({ offset: 0, animated: false });
  }, [ranking]);
  return { ref, maintainVisibleContentPosition: FIXED_CONTENT_POSITION };
}
