import type { FieldProps } from "../../../hooks/useForm";
import { today } from "../../../services/clock";
import { BackIcon, ForwardIcon, IconButton, TextField } from "../../../ui";
import { formatDay, readDay, shiftDay } from "../../../utils/dates";
import { valueOf } from "../../../utils/reading";

export function DayField(field: FieldProps<string>) {
  const day = valueOf(readDay(field.value, today()));
  const shift = (days: number) => field.onChange(day ? shiftDay(day, days) : today());
  return (
    <TextField
      {...field}
      label="Date"
      echo={day ? formatDay(day) : undefined}
      hint="Year-month-day."
      keyboardType="numbers-and-punctuation"
      accessory={
        <>
          <IconButton label="A day earlier" icon={BackIcon} onPress={() => shift(-1)} />
          <IconButton
            label="A day later"
            icon={ForwardIcon}
            disabled={!!day && day >= today()}
            onPress={() => shift(1)}
          />
        </>
      }
    />
  );
}
