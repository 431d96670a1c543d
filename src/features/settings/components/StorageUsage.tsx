import { COLLECTIONS, isTombstone, RECORD_NOUNS } from "../../../models";
import { usageOf } from "../../../services/storage/snapshot";
import { useLibraryStore } from "../../../store/useLibraryStore";
import { Hint } from "../../../ui";
import { countOf } from "../../../utils/text";

export function StorageUsage() {
  const { library, texts } = useLibraryStore();
  const { bytes, fullShare } = usageOf(texts);
  const counts = COLLECTIONS.map((name) =>
    countOf(library[name].filter((record) => !isTombstone(record)).length, RECORD_NOUNS[name]),
  );
  return (
    <Hint>{`Stored on this device: ${counts.join(", ")}. That is ${Math.ceil(bytes / 1000)} kB, and storage is ${Math.floor(fullShare * 100)}% full.`}</Hint>
  );
}
