import type { ImportErrorCode } from "@sumizora/core";
import { ActivityIndicator, StyleSheet } from "react-native";

import { CataloguePending } from "@/components/kanji/CataloguePending";
import { AppText } from "@/components/ui/AppText";
import { ListCard } from "@/components/ui/ListCard";
import { ListRow } from "@/components/ui/ListRow";
import { TextButton } from "@/components/ui/TextButton";
import { TextField } from "@/components/ui/TextField";
import { GUTTER } from "@/constants/layout";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { formatCount } from "@/services/format";

import { ColumnPicker } from "./ColumnPicker";
import type { KanjiImport } from "./useKanjiImport";

const EXPORT_ADVICE =
  "In Anki, choose File, Export, then “Notes in Plain Text”. In a spreadsheet, save as “CSV UTF-8”.";

const ERROR_MESSAGES: Record<ImportErrorCode, string> = {
  not_text: `That file isn’t UTF-8 text. ${EXPORT_ADVICE}`,
  too_large: `That’s more than 20 MB. Bring it in parts, or export only its text. ${EXPORT_ADVICE}`,
};

/** Takes a paste or a file, and shows which of its columns is read. */
export function ImportCard({ label, kanjiImport }: { label: string; kanjiImport: KanjiImport }) {
  const { list, fileName, hasInput, isCatalogueLoaded, isReading, errorCode } = kanjiImport;
  const errorMessage = errorCode && ERROR_MESSAGES[errorCode];
  useAnnouncement(errorMessage);

  return (
    <>
      <ListCard>
        {fileName === undefined && (
          <TextField
            label={label}
            placeholder="Paste kanji, a word list or any Japanese text"
            acceptsJapanese
            multiline
            autoCorrect={false}
            returnKeyType="done"
            submitBehavior="blurAndSubmit"
            defaultValue={kanjiImport.typedText}
            onChangeText={kanjiImport.setText}
            style={styles.input}
          />
        )}
        {fileName === undefined ? (
          <ListRow
            icon="document-text-outline"
            label="Choose a file"
            aria-label="Choose a file"
            detail="From Anki, Koohii or a spreadsheet"
            trailing={isReading && <ActivityIndicator aria-label="Reading the file" />}
            onPress={kanjiImport.pickFile}
          />
        ) : (
          <ListRow
            icon="document-text-outline"
            label={fileName}
            detail={list.rowCount > 0 && formatCount(list.rowCount, "row")}
            action={<TextButton label="Change" onPress={() => kanjiImport.setText("")} />}
          />
        )}
        {list.columns.length > 0 && (
          <ColumnPicker columns={list.columns} onChange={kanjiImport.setColumnIndexes} />
        )}
        {list.columns.some((column) => column.isSelected && column.hasSentences) && (
          <ListRow
            icon="alert-circle-outline"
            iconColor="flame"
            label="This column holds sentences"
            detail="All their kanji count, examples too. In Anki, export Notes, not Cards, to get the words alone."
          />
        )}
        {errorMessage && (
          <AppText role="alert" variant="callout" color="danger" style={styles.error}>
            {errorMessage}
          </AppText>
        )}
        {hasInput && isCatalogueLoaded && !errorMessage && list.kanjiIds.length === 0 && (
          <ListRow
            icon="search"
            iconColor="muted"
            label="No common-use kanji here"
            detail={
              list.columns.length > 0
                ? "Try another column."
                : "Try words written in kanji, such as 日本語."
            }
          />
        )}
      </ListCard>
      {hasInput && !isCatalogueLoaded && <CataloguePending />}
    </>
  );
}

const styles = StyleSheet.create({
  input: { height: 88, paddingVertical: GUTTER, textAlignVertical: "top" },
  error: { padding: GUTTER },
});
