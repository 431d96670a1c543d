import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import type { Library } from "../models";
import { exportFileName, exportFileText } from "../services/backup/exportFile";
import { handOverFile, removeCachedExports } from "../services/backup/files";
import { NewerVersionError } from "../services/errors";
import type { Change } from "../services/records/changes";
import { createRepository } from "../services/storage/repository";
import { EMPTY_SNAPSHOT, type Snapshot } from "../services/storage/snapshot";

interface LibraryState extends Snapshot {
  status: "loading" | "ready" | "unreadable" | "newer";
}

const repository = createRepository(AsyncStorage);

/** A mirror of storage. It changes only after a write has succeeded. */
export const useLibraryStore = create<LibraryState>(() => ({
  status: "loading",
  ...EMPTY_SNAPSHOT,
}));

const show = (snapshot: Snapshot) => useLibraryStore.setState({ status: "ready", ...snapshot });

export async function loadLibrary(): Promise<void> {
  try {
    show(await repository.load());
  } catch (error) {
    useLibraryStore.setState({
      status: error instanceof NewerVersionError ? "newer" : "unreadable",
    });
  }
}

export async function commit(change: Change): Promise<Library> {
  const snapshot = await repository.update(change);
  show(snapshot);
  return snapshot.library;
}

/** Where storage can't be loaded whole, exports whatever is there. */
export async function exportLibrary(): Promise<void> {
  const state = useLibraryStore.getState();
  const snapshot = state.status === "ready" ? state : await repository.salvage();
  await handOverFile(exportFileName(), exportFileText(snapshot));
}

export async function eraseLibrary(): Promise<void> {
  removeCachedExports();
  await repository.erase();
  show(EMPTY_SNAPSHOT);
}
