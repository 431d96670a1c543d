import { Button, Hint, Row } from "../../../ui";
import { COMPARE_COUNT } from "../hooks/useSelection";

interface CompareBarProps {
  count: number;
  onCompare(): void;
  onClear(): void;
}

export function CompareBar({ count, onCompare, onClear }: CompareBarProps) {
  const isTooFew = count < COMPARE_COUNT.min;
  return (
    <Row wrap gap="small">
      <Row>
        <Hint aria-live="polite">
          {isTooFew ? "Pick another" : `${count} of ${COMPARE_COUNT.max} picked`}
        </Hint>
      </Row>
      <Button kind="secondary" label="Clear" onPress={onClear} />
      <Button grow label="Compare" disabled={isTooFew} onPress={onCompare} />
    </Row>
  );
}
