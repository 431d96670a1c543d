import { View } from "react-native";
import { themedStyles } from "../../../hooks/themedStyles";
import { useFormatter } from "../../../hooks/useLibrary";
import type { Result } from "../../../models";
import { RADIUS, SPACE, WIDTH } from "../../../theme";
import { Hint, Icon, Row, Stack, Text, WarningIcon } from "../../../ui";
import { Gauge } from "./Gauge";
import { isAdviceHeld, limitWords, WARNING_WORDS } from "./resultWords";

/** What must be seen without scrolling: the warnings first, then the target and what to take. */
export function Headline({ result }: { result: Result }) {
  const styles = useStyles();
  const format = useFormatter();
  const heldBy = result.limits.includes("dose_loss") ? "dose_loss" : "dose_max";
  return (
    <Row wrap style={styles.headline}>
      {result.warnings.length > 0 && (
        <Stack gap="tight" style={[styles.half, styles.warnings]}>
          {result.warnings.map((warning) => (
            <Text key={warning} variant="small">
              <Text variant="label" color="caution">{`${WARNING_WORDS[warning].title}. `}</Text>
              {WARNING_WORDS[warning].advice}
            </Text>
          ))}
          <Row gap="small">
            <Icon icon={WarningIcon} color="caution" size={18} />
            <Text variant="label">Seek medical advice before this run.</Text>
          </Row>
        </Stack>
      )}
      <Stack gap="small" style={styles.half}>
        <Gauge result={result} />
        {isAdviceHeld(result) && (
          <View style={styles.advice}>
            <Text
              variant="heading"
              color="onHero"
              centered
            >{`Take ${result.advisedSodiumMg} mg/h`}</Text>
            <Hint color="onHero" centered>
              {limitWords(result, format)[heldBy]}
            </Hint>
          </View>
        )}
      </Stack>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  headline: { alignItems: "center", justifyContent: "space-around" },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 300, maxWidth: WIDTH.dialog },
  warnings: {
    padding: SPACE.gap,
    borderRadius: RADIUS.card,
    borderLeftWidth: 4,
    borderLeftColor: colors.caution,
    backgroundColor: colors.card,
  },
  advice: { padding: SPACE.small, borderRadius: RADIUS.card, backgroundColor: colors.heroInset },
}));
