import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { useActiveSweatTest } from "../../../hooks/useLibrary";
import { planWorkout } from "../../../store/usePlanStore";
import type { PlannerProps } from "../../../types/routes";
import { Button, Screen } from "../../../ui";
import { formatDay } from "../../../utils/dates";
import { DamageNotice } from "../../common/components/DamageNotice";
import { DraftNotice } from "../../common/components/DraftNotice";
import { ProfileSwitcher } from "../../common/components/ProfileSwitcher";
import { RunFields } from "../../common/components/RunFields";
import { AthleteTiles } from "../components/AthleteTiles";
import { WeatherFill } from "../components/WeatherFill";
import { usePlannerForm } from "../hooks/usePlannerForm";

export function PlannerScreen({ navigation }: PlannerProps<"Planner">) {
  const test = useActiveSweatTest();
  const { field, weather, fillFromWeather, submit } = usePlannerForm();

  function calculate() {
    const workout = submit();
    if (!workout) return;
    planWorkout(workout);
    navigation.navigate("Results");
    // A device that can't tap still gets its result.
    impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
  }

  return (
    <Screen
      title="Planner"
      subtitle={
        test
          ? `Using the sweat test of ${formatDay(test.date)}.`
          : "Describe a run to get its sodium and fluid."
      }
      corner={<ProfileSwitcher />}
      tiles={<AthleteTiles onOpenTests={() => navigation.navigate("SweatTests")} />}
      footer={<Button label="Calculate" onPress={calculate} />}
    >
      <DamageNotice />
      <DraftNotice />
      <RunFields
        field={field}
        weatherFill={<WeatherFill weather={weather} onPress={fillFromWeather} />}
      />
    </Screen>
  );
}
