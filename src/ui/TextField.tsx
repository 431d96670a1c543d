import { useId, useState, type ReactNode } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { usePalette, useScheme } from "../contexts/ThemeContext";
import { themedStyles } from "../hooks/themedStyles";
import type { FieldProps } from "../hooks/useForm";
import { RADIUS, SPACE, TYPE } from "../theme";
import { ErrorText } from "./ErrorText";
import { Row, Stack } from "./Layout";
import { Hint, Text } from "./Text";

export interface TextFieldProps
  extends
    FieldProps<string>,
    Pick<TextInputProps, "keyboardType" | "placeholder" | "multiline" | "autoCapitalize"> {
  label: string;
  unit?: string;
  hint?: string;
  /** How the entry was understood, shown across from the label. */
  echo?: string;
  /** Buttons at the end of the box. */
  accessory?: ReactNode;
  /** For the one entry that a screen is about. */
  large?: boolean;
}

export function TextField(props: TextFieldProps) {
  const { label, unit, hint, echo, error, accessory, large, onChange, register, ...input } = props;
  const styles = useStyles();
  const messageId = useId();
  const [focused, setFocused] = useState(false);
  return (
    <Stack gap="tight">
      <Row>
        <Text variant="strong" fill>
          {label}
        </Text>
        {echo !== undefined && (
          <Text variant="label" color="brand">
            {echo}
          </Text>
        )}
      </Row>
      <View style={[styles.box, focused && styles.focused, !!error && styles.invalid]}>
        <TextInput
          ref={register}
          aria-label={unit ? `${label} (${unit})` : label}
          aria-invalid={!!error}
          aria-describedby={error || hint ? messageId : undefined}
          accessibilityHint={error ?? hint}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          autoComplete="off"
          autoCorrect={!!input.multiline}
          // On iOS this also puts a Done button above the number pad, which has none of its own.
          enterKeyHint={input.multiline ? "enter" : "done"}
          keyboardAppearance={useScheme()}
          placeholderTextColor={usePalette().faint}
          style={[styles.input, large && styles.large, input.multiline && styles.multiline]}
          {...input}
        />
        {unit !== undefined && (
          <Text aria-hidden color="secondary" style={styles.unit}>
            {unit}
          </Text>
        )}
        {accessory}
      </View>
      <ErrorText id={messageId} message={error} />
      {!error && hint !== undefined && <Hint id={messageId}>{hint}</Hint>}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    borderRadius: RADIUS.field,
    borderColor: colors.fieldEdge,
    backgroundColor: colors.card,
    outlineColor: colors.brand,
  },
  focused: { outlineStyle: "solid", outlineWidth: 2, outlineOffset: -1 },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  input: {
    ...TYPE.body,
    // A line height pushes the text off centre on iOS.
    lineHeight: undefined,
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: SPACE.gap,
    color: colors.text,
    // The box draws the focus ring, so that it takes in the unit too.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  large: { ...TYPE.display, lineHeight: undefined, textAlign: "center" },
  multiline: { minHeight: 96, verticalAlign: "top" },
  unit: { flexShrink: 0, paddingRight: SPACE.gap },
}));
