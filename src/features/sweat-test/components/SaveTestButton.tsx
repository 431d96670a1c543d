import { useState } from "react";
import { useFormatter } from "../../../hooks/useLibrary";
import type { SweatTestFields } from "../../../models";
import { Button, ConfirmDialog } from "../../../ui";
import { describeDoubts } from "../utils/sweatTestWords";

interface SaveTestButtonProps {
  /** The test as entered, or null once its errors are on show. */
  submit(): SweatTestFields | null;
  onSave(test: SweatTestFields): void;
}

/** Asks first where the test is unlikely. */
export function SaveTestButton({ submit, onSave }: SaveTestButtonProps) {
  const format = useFormatter();
  const [doubted, setDoubted] = useState<SweatTestFields | null>(null);

  function press() {
    const test = submit();
    if (!test) return;
    if (describeDoubts(test, format)) setDoubted(test);
    else onSave(test);
  }

  return (
    <>
      <Button label="Save test" onPress={press} />
      {doubted && (
        <ConfirmDialog
          title="Is this right?"
          text={describeDoubts(doubted, format)}
          confirmLabel="Save anyway"
          onConfirm={() => onSave(doubted)}
          onClose={() => setDoubted(null)}
        />
      )}
    </>
  );
}
