import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** Opens the system share sheet, from which the learner can save or send the file. */
export async function shareJsonFile(fileName: string, json: string): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(json);
  await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
}

export function deleteSharedFile(fileName: string): void {
  const file = new File(Paths.cache, fileName);
  if (file.exists) file.delete();
}
