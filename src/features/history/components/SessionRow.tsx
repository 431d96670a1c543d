import { memo } from "react";
import { useFormatter } from "../../../hooks/useLibrary";
import type { Session } from "../../../models";
import { Fact, Hint, LinkCard, Tag } from "../../../ui";
import { formatMoment } from "../../../utils/dates";
import { isAdviceHeld } from "../../common/result/resultWords";
import { summarizeRun } from "../../common/utils/describeRun";

interface SessionRowProps {
  session: Session;
  onOpen(sessionId: string): void;
}

export const SessionRow = memo(function SessionRow({ session, onOpen }: SessionRowProps) {
  const format = useFormatter();
  const { id, createdAt, result, note } = session;
  return (
    <LinkCard onPress={() => onOpen(id)}>
      <Fact label={formatMoment(createdAt)} value={`${result.hourlyDisplay} mg/h`} color="brand" />
      <Fact
        label={summarizeRun(session, format)}
        value={format.sweatRate(result.sweatRateLph)}
        color="good"
      />
      {isAdviceHeld(result) && <Tag label={`Take ${result.advisedSodiumMg} mg/h`} />}
      {!!note && (
        <Hint color="text" numberOfLines={1}>
          {note}
        </Hint>
      )}
    </LinkCard>
  );
});
