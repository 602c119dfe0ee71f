import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { useState } from "react";

const FIXED_CONTENT_POSITION = { disabled: true };

/**
 * A FlashList that starts again from its top when one array of data replaces another. It remounts
 * to do so, because a FlashList whose data shrinks can throw "index out of bounds".
 */
export function VirtualList<Item>(props: FlashListProps<Item>) {
  const [list, setList] = useState({ data: props.data, key: 0 });
  if (props.data !== list.data) {
    setList({ data: props.data, key: list.data ? list.key + 1 : list.key });
  }
  return (
    <FlashList key={list.key} maintainVisibleContentPosition={FIXED_CONTENT_POSITION} {...props} />
  );
}
