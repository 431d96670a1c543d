import { Hint, LinkCard, Text } from "../../../ui";
import { useGoTo } from "../../common/hooks/useGoTo";

export function NoTargetNotice() {
  const goTo = useGoTo();
  return (
    <LinkCard onPress={goTo.planner}>
      <Text variant="strong" color="brand">
        Go to the Planner
      </Text>
      <Hint>Calculate a target to see how much to take.</Hint>
    </LinkCard>
  );
}
