import { View } from "react-native";
import { themedStyles } from "../../../hooks/themedStyles";
import { WIZARD_STEP_COUNT } from "../../../models";
import { RADIUS, SPACE } from "../../../theme";
import { Row } from "../../../ui";

export function StepDots({ step }: { step: number }) {
  const styles = useStyles();
  return (
    <Row
      gap="small"
      role="progressbar"
      aria-label="Progress"
      aria-valuemin={0}
      aria-valuemax={WIZARD_STEP_COUNT}
      aria-valuenow={step}
    >
      {Array.from({ length: WIZARD_STEP_COUNT }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index < step && styles.reached, index + 1 === step && styles.current]}
        />
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  dot: {
    width: 10,
    height: 10,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.onHeroSoft,
  },
  reached: { backgroundColor: colors.onHero },
  current: { width: SPACE.section },
}));
