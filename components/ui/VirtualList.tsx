import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { useState } from "react";

const FIXED_CONTENT_POSITION = { disabled: true };

interface VirtualListProps<Item> extends FlashListProps<Item> {
  /** A new array starts the list again from its top. */
  data: readonly Item[];
}

/** Remounts its FlashList to replace rows: one whose data shrinks can throw "index out of bounds". */
export function VirtualList<Item>(props: VirtualListProps<Item>) {
  const [list, setList] = useState({ data: props.data, key: 0 });
  if (props.data !== list.data) {
    setList({ data: props.data, key: list.data.length === 0 ? list.key : list.key + 1 });
  }
  return (
    <FlashList key={list.key} maintainVisibleContentPosition={FIXED_CONTENT_POSITION} {...props} />
  );
}
