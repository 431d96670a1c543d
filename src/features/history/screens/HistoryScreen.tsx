import { useCallback } from "react";
import { useSessions } from "../../../hooks/useLibrary";
import type { HistoryProps } from "../../../types/routes";
import { Button, ChartIcon, EmptyState, ListScreen, Stack } from "../../../ui";
import { countOf } from "../../../utils/text";
import { DamageNotice } from "../../common/components/DamageNotice";
import { ProfileSwitcher } from "../../common/components/ProfileSwitcher";
import { useGoTo } from "../../common/hooks/useGoTo";
import { SessionRow } from "../components/SessionRow";
import { TrendCard } from "../components/TrendCard";

export function HistoryScreen({ navigation }: HistoryProps<"History">) {
  const sessions = useSessions();
  const goTo = useGoTo();
  const open = useCallback(
    (sessionId: string) => navigation.navigate("Session", { sessionId }),
    [navigation],
  );
  const hasSessions = sessions.length > 0;
  return (
    <ListScreen
      title="History"
      subtitle={
        hasSessions
          ? `${countOf(sessions.length, "saved session")}, newest first.`
          : "Your sessions and their trend."
      }
      corner={<ProfileSwitcher />}
      aside={
        hasSessions && (
          <>
            <DamageNotice />
            <TrendCard sessions={sessions} />
          </>
        )
      }
      items={sessions}
      keyOf={(session) => session.id}
      renderItem={(session) => <SessionRow session={session} onOpen={open} />}
      empty={
        <Stack>
          <DamageNotice />
          <EmptyState
            icon={ChartIcon}
            title="No saved sessions yet"
            text="Save a result to keep it here and see how your needs change over time."
          >
            <Button label="Go to the Planner" onPress={goTo.planner} />
          </EmptyState>
        </Stack>
      }
    />
  );
}
