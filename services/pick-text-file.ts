import { checkImportSize } from "@sumizora/core";
import { getDocumentAsync } from "expo-document-picker";

import { openPickedFile, releasePickedFile } from "@/services/platform/picked-file";

export interface TextFile {
  name: string;
  text: string;
}

/** Returns null when the learner cancels. An oversized file throws ImportError before it is read. */
export async function pickTextFile(): Promise<TextFile | null> {
  // No type filter: providers label CSV inconsistently, and a wrong file needs an explanation.
  const { assets } = await getDocumentAsync({ base64: false });
  const asset = assets?.[0];
  if (!asset) return null;
  try {
    const file = openPickedFile(asset);
    checkImportSize(file.size);
    return { name: asset.name, text: await file.text() };
  } finally {
    releasePickedFile(asset);
  }
}
