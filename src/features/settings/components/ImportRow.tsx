import { RECORD_NOUNS } from "../../../models";
import type { ImportPreview } from "../../../services/backup/importBackup";
import { ConfirmDialog, ErrorText, IconRow, ImportIcon, Notice, Text } from "../../../ui";
import { countOf } from "../../../utils/text";
import { useImport } from "../hooks/useImport";

function effectsOf({ counts, takesSettings }: ImportPreview): string[] {
  const effects = counts.flatMap(({ collection, added, updated, restored }) =>
    Object.entries({ Adds: added, Updates: updated, Restores: restored })
      .filter(([, count]) => count > 0)
      .map(([verb, count]) => `${verb} ${countOf(count, RECORD_NOUNS[collection])}`),
  );
  if (takesSettings) effects.push("Takes the file’s units and theme");
  return effects.length > 0 ? effects : ["Nothing new: this device already has it all"];
}

export function ImportRow() {
  const { offer, choose, confirm, dismiss, isImported, error } = useImport();
  return (
    <>
      <IconRow
        icon={ImportIcon}
        title="Import data"
        text="Merge in a file exported from Saltmark."
        onPress={choose}
      />
      <ErrorText message={error} />
      {isImported && <Notice live tone="good" title="Data imported" />}
      {offer && (
        <ConfirmDialog
          title="Import this file?"
          text="Where a record is in both places, the newer one is kept. Nothing is deleted."
          confirmLabel="Import"
          onConfirm={() => confirm(offer.backup)}
          onClose={dismiss}
        >
          {effectsOf(offer.preview).map((effect) => (
            <Text key={effect} variant="strong">
              {effect}
            </Text>
          ))}
        </ConfirmDialog>
      )}
    </>
  );
}
