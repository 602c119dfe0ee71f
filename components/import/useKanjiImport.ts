import {
  ImportError,
  parseKanjiList,
  type Catalogue,
  type ImportErrorCode,
  type ParsedImport,
} from "@sumizora/core";
import { useState } from "react";
import { z } from "zod";

import { useCatalogue } from "@/hooks/useCatalogue";
import { useDraft } from "@/hooks/useDraft";
import { pickTextFile } from "@/services/pick-text-file";

const EMPTY_LIST: ParsedImport = {
  kanjiIds: [],
  selectedIds: [],
  rowCount: 0,
  columns: [],
  stories: [],
};

interface ImportInput {
  text: string;
  /** Absent for typed or pasted text. */
  fileName?: string;
  /** Absent until the learner overrides the detected columns. */
  columnIndexes?: number[];
}

export type KanjiImport = ReturnType<typeof useKanjiImport>;

/** Holds a paste or a picked file, and the kanji that it contains. */
export function useKanjiImport(draftName: string) {
  const catalogue = useCatalogue();
  const [typedText, setTypedText] = useDraft(draftName, z.string(), "");
  const [input, setInput] = useState<ImportInput>({ text: typedText });
  const [fileErrorCode, setFileErrorCode] = useState<ImportErrorCode>();
  const [isReading, setIsReading] = useState(false);
  const { list, errorCode } = parseInput(input, catalogue);

  function replaceInput(nextInput: ImportInput): void {
    setFileErrorCode(undefined);
    setInput(nextInput);
  }

  function setText(text: string): void {
    setTypedText(text);
    replaceInput({ text });
  }

  function pickFile(): void {
    if (isReading) return;
    setIsReading(true);
    pickTextFile()
      .then((file) => file && replaceInput({ text: file.text, fileName: file.name }))
      // iOS fails to read a file that is not text, where Android decodes it lossily.
      .catch((error) => setFileErrorCode(error instanceof ImportError ? error.code : "not_text"))
      .finally(() => setIsReading(false));
  }

  return {
    list,
    typedText,
    fileName: input.fileName,
    hasInput: input.fileName !== undefined || input.text !== "",
    isCatalogueLoaded: catalogue !== undefined,
    isReading,
    errorCode: fileErrorCode ?? errorCode,
    pickFile,
    setText,
    setColumnIndexes: (columnIndexes: number[]) => replaceInput({ ...input, columnIndexes }),
  };
}

function parseInput({ text, columnIndexes }: ImportInput, catalogue: Catalogue | undefined) {
  if (!catalogue || text === "") return { list: EMPTY_LIST };
  try {
    return { list: parseKanjiList(text, catalogue, columnIndexes) };
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    return { list: EMPTY_LIST, errorCode: error.code };
  }
}
