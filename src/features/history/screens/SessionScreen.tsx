import { useSessions } from "../../../hooks/useLibrary";
import { deleteRecord } from "../../../services/records/changes";
import { commit } from "../../../store/useLibraryStore";
import type { HistoryProps } from "../../../types/routes";
import { DeleteButton } from "../../../ui";
import { formatMoment } from "../../../utils/dates";
import { Redirect } from "../../common/components/Redirect";
import { ResultView } from "../../common/result/ResultView";
import { NoteCard } from "../components/NoteCard";

export function SessionScreen({ navigation, route }: HistoryProps<"Session">) {
  const session = useSessions().find(({ id }) => id === route.params.sessionId);
  if (!session) return <Redirect to="History" />;
  return (
    <ResultView
      title="Saved session"
      byline={formatMoment(session.createdAt)}
      result={session.result}
      run={session}
      onBack={navigation.goBack}
    >
      <NoteCard key={session.id} session={session} />
      <DeleteButton
        label="Delete session"
        title="Delete this session?"
        text="It leaves your history and its trend. It can’t be undone."
        onConfirm={() => commit(deleteRecord("sessions", session.id))}
      />
    </ResultView>
  );
}
