import { Button, Card, Divider, Screen, Text } from "../../../ui";
import { DeleteAllRow } from "../components/DeleteAllRow";
import { ExportRow } from "../components/ExportRow";

const PROBLEMS = {
  unreadable: {
    title: "Your data couldn’t be read",
    text: "Nothing has been changed or deleted. If trying again doesn’t help, export what is there, delete all data, then import that file to get back everything readable.",
    action: "Retry",
  },
  newer: {
    title: "Update Saltmark",
    text: "The data on this device was saved by a newer version of Saltmark. It has been left untouched, and opens once you update the app.",
    action: "Retry",
  },
  crash: {
    title: "Something went wrong",
    text: "Saltmark hit an unexpected error. Everything you had saved is still on this device.",
    action: "Restart Saltmark",
  },
};

interface RecoveryScreenProps {
  problem: keyof typeof PROBLEMS;
  onRetry(): void;
}

/** Stands in for the whole app when it can't go on, and always offers a way that it can. */
export function RecoveryScreen({ problem, onRetry }: RecoveryScreenProps) {
  const { title, text, action } = PROBLEMS[problem];
  return (
    <Screen standalone title={title} footer={<Button label={action} onPress={onRetry} />}>
      <Text>{text}</Text>
      <Card>
        <ExportRow text="Everything that is there, readable or not." />
        <Divider />
        <DeleteAllRow />
      </Card>
    </Screen>
  );
}
