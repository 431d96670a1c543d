import { useActiveProfile } from "../../../hooks/useLibrary";
import { WIZARD_STEP_COUNT, type Profile } from "../../../models";
import type { PlannerProps } from "../../../types/routes";
import { Button, CloseIcon, ErrorText, IconButton, Notice, Screen } from "../../../ui";
import { Redirect } from "../../common/components/Redirect";
import { SaveTestButton } from "../components/SaveTestButton";
import { StepDots } from "../components/StepDots";
import { TestSummary } from "../components/TestSummary";
import { UseTestSwitch } from "../components/UseTestSwitch";
import { STEPS } from "../constants/steps";
import { useWizard } from "../hooks/useWizard";

function WizardStep({
  profile,
  navigation,
  route,
}: PlannerProps<"SweatTestStep"> & { profile: Profile }) {
  const { step } = route.params;
  const wizard = useWizard(profile.id, step, navigation);
  const page = STEPS[step - 1];
  return (
    <Screen
      title={page?.title ?? "Summary"}
      subtitle={`Sweat test for ${profile.label} · Step ${step} of ${WIZARD_STEP_COUNT}`}
      onBack={wizard.back}
      corner={
        <IconButton
          label="Finish later"
          icon={CloseIcon}
          color="onHero"
          onPress={() => navigation.popTo("Planner")}
        />
      }
      feature={<StepDots step={step} />}
      footer={
        <>
          <ErrorText message={wizard.error} />
          {page ? (
            <Button label="Next" onPress={wizard.next} />
          ) : (
            <SaveTestButton submit={wizard.submit} onSave={wizard.save} />
          )}
        </>
      }
    >
      {page && <page.Body field={wizard.field} units={wizard.units} />}
      {page?.tip !== undefined && <Notice text={page.tip} />}
      {!page && wizard.test && (
        <TestSummary test={wizard.test} profile={profile}>
          <UseTestSwitch {...wizard.field("active")} />
        </TestSummary>
      )}
      {wizard.isSaved && <Redirect to="SweatTests" />}
    </Screen>
  );
}

export function SweatTestStepScreen(props: PlannerProps<"SweatTestStep">) {
  const profile = useActiveProfile();
  return profile ? (
    <WizardStep key={profile.id} profile={profile} {...props} />
  ) : (
    <Redirect to="Planner" />
  );
}
