import { listNameSchema } from "@sumizora/core";
import { useRef, useState } from "react";
import type { TextInput } from "react-native";
import { z } from "zod";

import { useDraft } from "@/hooks/useDraft";

/** Holds the name field of a list. Its error appears after the first attempt to save. */
export function useListName(list?: { id: string; name: string }) {
  const savedName = list?.name ?? "";
  const ref = useRef<TextInput>(null);
  const [text, setText] = useDraft(`list-name/${list?.id ?? "new"}`, z.string(), savedName);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { data: name, error } = listNameSchema.safeParse(text);

  /** Returns undefined, and focuses the field, when the name is invalid. */
  function submitName(): string | undefined {
    setIsSubmitted(true);
    if (name === undefined) ref.current?.focus();
    return name;
  }

  const fieldProps = {
    ref,
    label: "List name",
    acceptsJapanese: true,
    returnKeyType: "done",
    defaultValue: text,
    error: isSubmitted ? error?.issues[0]?.message : undefined,
    onChangeText: setText,
  } as const;
  return { fieldProps, isChanged: text !== savedName, submitName };
}
