import { StyleSheet } from "react-native";

import { ListCard } from "@/components/ui/ListCard";
import { TextButton } from "@/components/ui/TextButton";
import { TextField } from "@/components/ui/TextField";
import { GAP } from "@/constants/layout";

import { useListName } from "./useListName";
import { useLists } from "./useLists";

interface NewListCardProps {
  kanji: string;
  onSaved?: (listId: string) => void;
}

/** Saves `kanji` as a new list, under the name that the learner types. */
export function NewListCard({ kanji, onSaved }: NewListCardProps) {
  const { saveList } = useLists();
  const { fieldProps, submitName } = useListName();

  function submitList(): void {
    const name = submitName();
    const listId = name && saveList({ name, kanji });
    if (listId) onSaved?.(listId);
  }

  return (
    <ListCard>
      <TextField
        {...fieldProps}
        icon="add"
        placeholder="Name a new list"
        onSubmitEditing={submitList}
        trailing={<TextButton label="Save list" onPress={submitList} style={styles.button} />}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: GAP },
});
