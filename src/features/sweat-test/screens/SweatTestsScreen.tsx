import { useActiveProfile, useFormatter, useSweatTests } from "../../../hooks/useLibrary";
import type { PlannerProps } from "../../../types/routes";
import { EmptyState, Fact, Hint, LinkCard, ListScreen, SweatIcon, Tag } from "../../../ui";
import { formatDay } from "../../../utils/dates";
import { NewSweatTestButton } from "../../common/components/NewSweatTestButton";
import { ProfileSwitcher } from "../../common/components/ProfileSwitcher";
import { Redirect } from "../../common/components/Redirect";
import { summarizeRun } from "../../common/utils/describeRun";

export function SweatTestsScreen({ navigation }: PlannerProps<"SweatTests">) {
  const profile = useActiveProfile();
  const tests = useSweatTests();
  const format = useFormatter();
  if (!profile) return <Redirect to="Planner" />;
  return (
    <ListScreen
      title="Sweat tests"
      subtitle="Test in different weather, and use the one most like your next run."
      onBack={navigation.goBack}
      corner={<ProfileSwitcher />}
      footer={<NewSweatTestButton />}
      items={tests}
      keyOf={(test) => test.id}
      renderItem={(test) => (
        <LinkCard onPress={() => navigation.navigate("SweatTest", { testId: test.id })}>
          <Fact
            label={formatDay(test.date)}
            value={format.sweatRate(test.sweatRateLph)}
            color="brand"
          />
          <Hint>{summarizeRun(test, format)}</Hint>
          {test.id === profile.activeSweatTestId && (
            <Tag accent="good" label="Used for calculations" />
          )}
        </LinkCard>
      )}
      empty={
        <EmptyState
          icon={SweatIcon}
          title="No sweat tests yet"
          text="An estimate can be far off for one person. Weigh yourself before and after one run, and every target starts from your own sweat rate."
        />
      }
    />
  );
}
