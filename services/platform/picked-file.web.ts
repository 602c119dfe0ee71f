import type { DocumentPickerAsset } from "expo-document-picker";

/** A browser has no file system, and its picker returns the file itself. */
export function openPickedFile({ file, name }: DocumentPickerAsset): Pick<Blob, "size" | "text"> {
  if (!file) throw new Error(`The picked asset "${name}" has no file`);
  return file;
}

export function releasePickedFile({ uri }: DocumentPickerAsset): void {
  URL.revokeObjectURL(uri);
}
