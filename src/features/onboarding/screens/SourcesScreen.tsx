import { useNavigation } from "@react-navigation/native";
import { useFormatter } from "../../../hooks/useLibrary";
import { Card, ExternalLink, Hint, Screen, Stack, Text } from "../../../ui";
import { sourcesByTopic } from "../constants/sources";

export function SourcesScreen() {
  const navigation = useNavigation();
  const format = useFormatter();
  return (
    <Screen
      standalone
      title="Sources"
      subtitle="The published work that Saltmark relies on."
      onBack={navigation.goBack}
    >
      <Card title="How far to trust the estimate">
        <Hint>
          The method follows the guidance below. The individual multipliers, the 70% replacement
          share and the 150 mg/L for each sign of salty sweat are Saltmark’s own, with no published
          source.
        </Hint>
        <Hint>
          {`Against 28 group averages from 19 studies of runners, the estimated sweat rate was off by ${format.sweatRate(0.26)} on average, and always too high in races over 3 h. Most inputs had to be assumed and intensities were model-labelled. One runner’s error will be larger, which is why a sweat test is worth doing.`}
        </Hint>
        <Hint>
          These works were read as abstracts or excerpts. “Second-hand” marks a finding seen only in
          another author’s account.
        </Hint>
      </Card>
      {Object.entries(sourcesByTopic(format)).map(([topic, sources]) => (
        <Card key={topic} title={topic}>
          {sources.map(({ citation, finding, doi }) => (
            <Stack key={citation} gap="hair">
              <Text variant="label">{citation}</Text>
              <Hint>{finding}</Hint>
              {doi !== undefined && <ExternalLink address={`doi.org/${doi}`} />}
            </Stack>
          ))}
        </Card>
      ))}
    </Screen>
  );
}
