import type { FieldProps } from "../hooks/useForm";
import type { NumberEntry, Units } from "../models";
import { entryText } from "../utils/numberEntry";
import { flipSign } from "../utils/parseNumber";
import type { Quantity } from "../utils/quantities";
import { IconButton } from "./Button";
import { PlusMinusIcon } from "./icons";
import { TextField, type TextFieldProps } from "./TextField";

interface NumberFieldProps
  extends
    FieldProps<NumberEntry>,
    Pick<TextFieldProps, "label" | "hint" | "echo" | "large" | "keyboardType"> {
  quantity: Quantity;
  units: Units;
}

export function NumberField({ quantity, units, value, onChange, ...field }: NumberFieldProps) {
  const shown = entryText(value, quantity, units);
  const type = (text: string) => onChange({ text, units });
  const signButton = quantity.range.min < 0 && (
    <IconButton
      label="Plus or minus sign"
      icon={PlusMinusIcon}
      onPress={() => type(flipSign(shown))}
    />
  );
  return (
    <TextField
      keyboardType="decimal-pad"
      {...field}
      unit={quantity.unit[units].symbol}
      value={shown}
      onChange={type}
      accessory={signButton}
    />
  );
}
