import { useTask } from "../../../hooks/useTask";
import { exportLibrary } from "../../../store/useLibraryStore";
import { ErrorText, ExportIcon, IconRow } from "../../../ui";

export function ExportRow({ text }: { text: string }) {
  const task = useTask("Couldn’t make the export file. Check that the device has free space.");
  return (
    <>
      <IconRow
        icon={ExportIcon}
        title="Export all data"
        text={text}
        onPress={() => task.run(exportLibrary)}
      />
      <ErrorText message={task.error} />
    </>
  );
}
