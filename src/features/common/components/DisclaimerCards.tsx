import {
  BookIcon,
  Button,
  Card,
  DoctorIcon,
  FluidIcon,
  IconRow,
  InfoIcon,
  ShieldIcon,
} from "../../../ui";
import { useGoTo } from "../hooks/useGoTo";

/** Raise this whenever the text below changes in substance: everyone is then asked again. */
export const DISCLAIMER_VERSION = 1;

export function DisclaimerCards() {
  const goTo = useGoTo();
  return (
    <>
      <Card title="Disclaimer">
        <IconRow
          icon={InfoIcon}
          accent="info"
          title="Estimates, not medical advice"
          text="Results are population-based estimates for healthy adults and do not replace medical advice. Your own losses can be far from the estimate."
        />
        <IconRow
          icon={FluidIcon}
          accent="caution"
          title="Never drink more than you sweat"
          text="Too much fluid can cause hyponatremia (low blood sodium), and taking sodium does not make it safe."
        />
        <IconRow
          icon={DoctorIcon}
          accent="danger"
          title="When to ask a doctor first"
          text="If you are pregnant or under 18, take medication, or have high blood pressure or a heart or kidney condition."
        />
        <Button kind="secondary" icon={BookIcon} label="Sources" onPress={goTo.sources} />
      </Card>
      <Card>
        <IconRow
          icon={ShieldIcon}
          accent="good"
          title="Your data stays with you"
          text="There is no account, no advertising and no tracking. Everything is stored on this device."
        />
      </Card>
    </>
  );
}
