import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { PickedFile } from "./readBackup";

const exportsFolder = () => new Directory(Paths.cache, "exports");

export function removeCachedExports(): void {
  const folder = exportsFolder();
  if (folder.exists) folder.delete();
}

/** The file outlives the share sheet, because the receiving app may read it later. */
export async function handOverFile(name: string, text: string): Promise<void> {
  removeCachedExports();
  const folder = exportsFolder();
  folder.create();
  const file = new File(folder, name);
  file.create();
  file.write(text);
  await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
}

/** Any type is allowed: messengers and mail apps often relabel a JSON file. */
export const pickFile = async (): Promise<PickedFile | null> =>
  (await File.pickFileAsync({ mimeTypes: "*/*" })).result;
