import { damagedCountOf } from "../../../services/storage/snapshot";
import { useLibraryStore } from "../../../store/useLibraryStore";
import { Notice } from "../../../ui";
import { countOf } from "../../../utils/text";

export function DamageNotice() {
  const count = useLibraryStore(damagedCountOf);
  if (count === 0) return null;
  return (
    <Notice
      tone="caution"
      title={`${countOf(count, "stored record")} couldn’t be read`}
      text="Damaged records are kept on this device and included when you export."
    />
  );
}
