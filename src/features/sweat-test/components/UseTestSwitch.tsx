import type { FieldProps } from "../../../hooks/useForm";
import { Card, ErrorText, SwitchRow } from "../../../ui";

export function UseTestSwitch(field: FieldProps<boolean>) {
  return (
    <Card>
      <SwitchRow
        {...field}
        label="Use for calculations"
        hint="New results start from this rate. Saved sessions don’t change."
      />
      <ErrorText message={field.error} />
    </Card>
  );
}
