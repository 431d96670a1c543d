import { useForm } from "../../../hooks/useForm";
import { useUnits } from "../../../hooks/useLibrary";
import type { SweatTestEntries } from "../../../models";
import { readSweatTest } from "../utils/sweatTestEntries";

export function useSweatTestForm(
  entries: SweatTestEntries,
  change: (patch: Partial<SweatTestEntries>) => void,
) {
  const units = useUnits();
  const { values, errors } = readSweatTest(entries, units);
  const { field, validateFields } = useForm(entries, change, errors);
  return {
    field,
    units,
    validateFields,
    errors,
    test: values,
    submit: () => (validateFields() ? values : null),
  };
}
