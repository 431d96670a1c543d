import { BookIcon, Button, Card, Hint, Text } from "../../../ui";
import { useGoTo } from "../hooks/useGoTo";

export function SafetyCard() {
  const goTo = useGoTo();
  return (
    <Card title="Signs of drinking too much">
      <Hint>
        Nausea, vomiting, dizziness, headache and weight gain are early signs of low blood sodium.
        It can start up to 24 h after a run.
      </Hint>
      <Text variant="label">Confusion, agitation or a seizure is an emergency: call for help.</Text>
      <Hint>This result is an estimate, not a prescription.</Hint>
      <Button kind="secondary" icon={BookIcon} label="Sources" onPress={goTo.sources} />
    </Card>
  );
}
