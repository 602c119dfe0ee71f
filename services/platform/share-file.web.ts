/** Saves the file as a browser download. */
export async function shareJsonFile(fileName: string, json: string): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([json], { type: "application/json" }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** A download leaves no copy in the app's storage. */
export function deleteSharedFile(): void {}
