import { usePlanStore } from "../../../store/usePlanStore";
import type { PlannerProps } from "../../../types/routes";
import { Announcement } from "../../../ui";
import { ProfileSwitcher } from "../../common/components/ProfileSwitcher";
import { Redirect } from "../../common/components/Redirect";
import { ResultView } from "../../common/result/ResultView";
import { spokenResult } from "../../common/result/resultWords";
import { NextStep } from "../components/NextStep";
import { OutlookCard } from "../components/OutlookCard";
import { ResultActions } from "../components/ResultActions";

export function ResultsScreen({ navigation }: PlannerProps<"Results">) {
  const plan = usePlanStore((state) => state.plan);
  if (!plan) return <Redirect to="Planner" />;
  return (
    <ResultView
      title="Results"
      result={plan.result}
      run={plan.workout}
      onBack={navigation.goBack}
      corner={<ProfileSwitcher />}
      nextStep={<NextStep plan={plan} />}
      footer={<ResultActions plan={plan} onAdjust={navigation.goBack} />}
    >
      <OutlookCard outlook={plan.outlook} />
      <Announcement text={spokenResult(plan.result)} />
    </ResultView>
  );
}
