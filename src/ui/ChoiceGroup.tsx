import { useImperativeHandle, useRef } from "react";
import { Keyboard, Platform, type View } from "react-native";
import { themedStyles } from "../hooks/themedStyles";
import { useArrowKeys } from "../hooks/useArrowKeys";
import type { FieldProps } from "../hooks/useForm";
import { RADIUS, SPACE, TEXT_SCALE } from "../theme";
import { ErrorText } from "./ErrorText";
import { Row, Stack } from "./Layout";
import { useScrollIntoView } from "./screen/FormScrollView";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** The options, in order, with a line on how to recognise yourself in each. */
export type Choices<Value extends string> = Record<Value, { label: string; hint?: string }>;

interface ChoiceGroupProps<Value extends string> extends Omit<FieldProps<Value>, "value"> {
  label: string;
  choices: Choices<Value>;
  value: Value | null;
  /** Small pills with no visible label, for filters and units. */
  chips?: boolean;
}

export function ChoiceGroup<Value extends string>(props: ChoiceGroupProps<Value>) {
  const { label, choices, value, chips, onChange, error, register } = props;
  const styles = useStyles();
  const options = Object.keys(choices) as Value[];
  const tabStop = value === null ? 0 : options.indexOf(value);
  const arrows = useArrowKeys(options.length, (index) => onChange(options[index] as Value));
  const containerRef = useRef<View>(null);
  const scrollIntoView = useScrollIntoView();
  useImperativeHandle(register, () => ({
    focus() {
      Keyboard.dismiss();
      arrows.focus(tabStop);
      scrollIntoView(containerRef.current);
    },
  }));
  // Three cards share a line on a phone; two or four go in pairs.
  const shape = chips ? styles.chip : [styles.card, options.length === 3 && styles.third];

  return (
    <Stack ref={containerRef} gap="tight">
      {!chips && <Text variant="strong">{label}</Text>}
      <Row wrap gap="small" role="radiogroup" aria-label={label}>
        {options.map((option, index) => {
          const chosen = option === value;
          const { label: name, hint } = choices[option];
          return (
            <Touchable
              key={option}
              {...arrows.controlProps(index)}
              role="radio"
              aria-checked={chosen}
              tabIndex={Platform.OS === "web" && index !== tabStop ? -1 : 0}
              onPress={() => onChange(option)}
              style={[styles.option, shape, !hint && styles.bare, chosen && styles.chosen]}
            >
              <Text variant="label" color={chosen ? "onBrand" : "text"}>
                {name}
              </Text>
              {hint !== undefined && (
                <Text variant="caption" color={chosen ? "onBrand" : "secondary"}>
                  {hint}
                </Text>
              )}
            </Touchable>
          );
        })}
      </Row>
      <ErrorText message={error} />
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  option: {
    paddingVertical: SPACE.small,
    borderWidth: 1,
    borderColor: colors.fieldEdge,
    backgroundColor: colors.card,
  },
  card: {
    flexGrow: 1,
    flexBasis: 118 * TEXT_SCALE,
    paddingHorizontal: SPACE.gap,
    borderRadius: RADIUS.field,
  },
  third: { flexBasis: 86 * TEXT_SCALE },
  chip: { paddingHorizontal: SPACE.card, borderRadius: RADIUS.pill },
  bare: { alignItems: "center", justifyContent: "center" },
  chosen: { borderColor: colors.brand, backgroundColor: colors.brand },
}));
