import { useEffect } from "react";
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { Path } from "react-native-svg";
import { ARC, ARC_LENGTH, type ArcFillProps } from "./gaugeArc";

const SWEEP = { duration: 700, easing: Easing.out(Easing.cubic) };
const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Reanimated skips the sweep by itself where the system asks for reduced motion. */
export function SweepingArc({ stroke, strokeDashoffset }: ArcFillProps) {
  const offset = useSharedValue(ARC_LENGTH);
  useEffect(() => offset.set(withTiming(strokeDashoffset, SWEEP)), [offset, strokeDashoffset]);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: offset.get() }));
  return <AnimatedPath {...ARC} stroke={stroke} animatedProps={animatedProps} />;
}
