import type { DocumentPickerAsset } from "expo-document-picker";
import { File } from "expo-file-system";

export function openPickedFile({ uri }: DocumentPickerAsset): Pick<Blob, "size" | "text"> {
  return new File(uri);
}

/** Deletes the copy that the picker made in the app's cache. */
export function releasePickedFile({ uri }: DocumentPickerAsset): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
