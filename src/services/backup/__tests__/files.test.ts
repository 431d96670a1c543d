import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { eraseLibrary, exportLibrary } from "../../../store/useLibraryStore";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

test("on a phone an export goes to the share sheet, and Delete all data removes it from the cache", async () => {
  await exportLibrary();
  const [uri] = shareAsync.mock.lastCall;
  expect(JSON.parse(await new File(uri).text())).toMatchObject({ app: "saltmark", version: 1 });

  await eraseLibrary();
  expect(new File(uri).exists).toBe(false);
  expect(new Directory(Paths.cache, "exports").exists).toBe(false);
});
