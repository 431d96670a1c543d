import { useSettings } from "../../../hooks/useLibrary";
import { useTask } from "../../../hooks/useTask";
import type { Settings, ThemeChoice } from "../../../models";
import { changeSettings } from "../../../services/records/changes";
import { commit } from "../../../store/useLibraryStore";
import { Card, ChoiceGroup, ErrorText, type Choices } from "../../../ui";
import { UNIT_CHOICES } from "../../common/constants/unitChoices";

const THEMES: Choices<ThemeChoice> = {
  system: { label: "System" },
  light: { label: "Light" },
  dark: { label: "Dark" },
};

export function PreferencesCard() {
  const settings = useSettings();
  const task = useTask();
  const change = (patch: Partial<Settings>) => task.run(() => commit(changeSettings(patch)));
  return (
    <Card>
      <ChoiceGroup
        label="Units"
        choices={UNIT_CHOICES}
        value={settings.units}
        onChange={(units) => change({ units })}
      />
      <ChoiceGroup
        label="Theme"
        choices={THEMES}
        value={settings.theme}
        onChange={(theme) => change({ theme })}
      />
      <ErrorText message={task.error} />
    </Card>
  );
}
