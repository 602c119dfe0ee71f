import { useRef, useState } from "react";
import type { TextInput } from "react-native";

import { ListCard } from "@/components/ui/ListCard";
import { TextField } from "@/components/ui/TextField";

import { ClearButton } from "./ClearButton";
import { PasteButton } from "./PasteButton";

interface QueryFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export function QueryField({ query, onChange }: QueryFieldProps) {
  const inputRef = useRef<TextInput>(null);
  const [field, setField] = useState({ key: 0, text: query });
  // A query that was not typed, such as an example, replaces the field.
  if (query !== field.text) setField({ key: field.key + 1, text: query });

  function handleChangeText(text: string): void {
    setField({ key: field.key, text });
    onChange(text);
  }

  function clearQuery(): void {
    inputRef.current?.clear();
    inputRef.current?.focus();
    handleChangeText("");
  }

  return (
    <ListCard>
      <TextField
        key={field.key}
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
        defaultValue={query}
        onChangeText={handleChangeText}
        trailing={
          query === "" ? (
            <PasteButton onPaste={onChange} />
          ) : (
            <ClearButton label="Clear search" onPress={clearQuery} />
          )
        }
      />
    </ListCard>
  );
}
