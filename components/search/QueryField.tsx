import { memo, useRef, type RefObject } from "react";
import type { TextInput } from "react-native";

import { ListCard } from "@/components/ui/ListCard";
import { TextField } from "@/components/ui/TextField";

import { ClearButton } from "./ClearButton";
import { PasteButton } from "./PasteButton";

interface QueryFieldProps {
  query: string;
  onChange: (query: string) => void;
}

/** Never rewrites the text, because that would end an input method's composition. */
export function QueryField({ query, onChange }: QueryFieldProps) {
  const inputRef = useRef<TextInput>(null);
  return (
    <ListCard>
      <TextField
        ref={inputRef}
        role="searchbox"
        label="Search kanji"
        placeholder="Kanji, kana or English"
        icon="search"
        acceptsJapanese
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        value={query}
        onChangeText={onChange}
        trailing={<FieldButton isEmpty={query === ""} inputRef={inputRef} onChange={onChange} />}
      />
    </ListCard>
  );
}

interface FieldButtonProps extends Pick<QueryFieldProps, "onChange"> {
  isEmpty: boolean;
  inputRef: RefObject<TextInput | null>;
}

const FieldButton = memo(function FieldButton({ isEmpty, inputRef, onChange }: FieldButtonProps) {
  function clearQuery(): void {
    onChange("");
    inputRef.current?.focus();
  }

  if (isEmpty) return <PasteButton onPaste={onChange} />;
  return <ClearButton label="Clear search" onPress={clearQuery} />;
});
