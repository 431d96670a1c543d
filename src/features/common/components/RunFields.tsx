import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { FieldBinder } from "../../../hooks/useForm";
import { useUnits } from "../../../hooks/useLibrary";
import type { RunEntries } from "../../../models";
import { TEXT_SCALE } from "../../../theme";
import { ChoiceGroup, NumberField, Row } from "../../../ui";
import { formatDuration } from "../../../utils/duration";
import { readEntry } from "../../../utils/numberEntry";
import { DURATION, HUMIDITY, TEMPERATURE } from "../../../utils/quantities";
import { valueOf } from "../../../utils/reading";
import { INTENSITY_CHOICES, SUN_CHOICES } from "../constants/runChoices";

interface RunFieldsProps {
  field: FieldBinder<RunEntries>;
  /** Shown under temperature and humidity. */
  weatherFill?: ReactNode;
}

export function RunFields({ field, weatherFill }: RunFieldsProps) {
  const units = useUnits();
  const duration = field("durationMin");
  const minutes = valueOf(readEntry(duration.value, DURATION, units));
  return (
    <>
      <ChoiceGroup label="Intensity" choices={INTENSITY_CHOICES} {...field("intensity")} />
      <NumberField
        label="Duration"
        quantity={DURATION}
        units={units}
        keyboardType="numbers-and-punctuation"
        echo={minutes === null ? undefined : formatDuration(minutes)}
        hint="Minutes, or hours as 3:45 or 3h45."
        {...duration}
      />
      <Row wrap>
        <View style={[styles.column, styles.temperatureColumn]}>
          <NumberField
            label="Temperature"
            quantity={TEMPERATURE}
            units={units}
            {...field("tempC")}
          />
        </View>
        <View style={styles.column}>
          <NumberField
            label="Humidity"
            quantity={HUMIDITY}
            units={units}
            {...field("humidityPct")}
          />
        </View>
      </Row>
      {weatherFill}
      <ChoiceGroup label="Sun exposure" choices={SUN_CHOICES} {...field("sun")} />
    </>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, flexBasis: 108 * TEXT_SCALE, maxWidth: "100%" },
  // Wider, because the field also contains the sign button.
  temperatureColumn: { flexBasis: 152 * TEXT_SCALE },
});
