import { useState } from "react";
import { useTask } from "../../../hooks/useTask";
import { pickFile } from "../../../services/backup/files";
import {
  importBackup,
  previewImport,
  type ImportPreview,
} from "../../../services/backup/importBackup";
import { readBackup, type Backup } from "../../../services/backup/readBackup";
import { commit, useLibraryStore } from "../../../store/useLibraryStore";

/** Pick a file, see what it would do, confirm. */
export function useImport() {
  const task = useTask("Couldn’t read that file. Nothing was imported.");
  const [offer, setOffer] = useState<{ backup: Backup; preview: ImportPreview } | null>(null);
  const [isImported, setIsImported] = useState(false);

  async function choose() {
    const file = await pickFile();
    if (!file) return;
    setIsImported(false);
    await task.run(async () => {
      const backup = await readBackup(file);
      setOffer({ backup, preview: previewImport(backup, useLibraryStore.getState().library) });
    });
  }

  async function confirm(backup: Backup) {
    await commit(importBackup(backup));
    setIsImported(true);
  }

  return { offer, choose, confirm, dismiss: () => setOffer(null), isImported, error: task.error };
}
