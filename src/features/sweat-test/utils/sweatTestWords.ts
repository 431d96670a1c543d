import {
  RELIABLE_TEST_MIN,
  sweatTestDoubts,
  sweatTestRate,
  type SweatTestDoubt,
  type SweatTestFault,
} from "../../../engine";
import { VALID, type WeighIn } from "../../../models";
import { formatDuration } from "../../../utils/duration";
import type { Formatter } from "../../../utils/format";

/** Each message names the entries to check, with the figures that were typed. */
export function describeFault(fault: SweatTestFault, test: WeighIn, format: Formatter): string {
  const weights = `Weight after (${format.mass(test.postKg)}) against Weight before (${format.mass(test.preKg)})`;
  const fluid = `Fluid drunk (${format.litres(test.fluidL)})`;
  const messages: Record<SweatTestFault, string> = {
    gained_weight: `You can’t gain more than you drank. Check ${weights}, and ${fluid}.`,
    no_loss: `These entries show no sweat at all. Check ${weights}, and ${fluid}.`,
    urine_exceeds_loss: `These entries leave nothing for sweat. Check Urine passed (${format.litres(test.urineL)}), and ${weights}.`,
    too_fast: `That is ${format.sweatRate(sweatTestRate(test))}, and the most Saltmark accepts is ${format.sweatRate(VALID.testRateLph.max)}. Check ${weights}, ${fluid} and Duration (${formatDuration(test.durationMin)}).`,
  };
  return messages[fault];
}

/** Why a test is unlikely, or an empty text where it isn't. */
export function describeDoubts(test: WeighIn, format: Formatter): string {
  const rate = format.sweatRate(sweatTestRate(test));
  const messages: Record<SweatTestDoubt, string> = {
    low_rate: `${rate} is unusually low. Check both weights and what you drank.`,
    high_rate: `${rate} is unusually high. Check both weights and what you drank.`,
    short_run: `On a run under ${formatDuration(RELIABLE_TEST_MIN.min)}, a small scale error moves the rate a lot.`,
    long_run: `On a run over ${formatDuration(RELIABLE_TEST_MIN.max)}, breath and burnt fuel count as sweat, so the rate reads high.`,
  };
  return sweatTestDoubts(test)
    .map((doubt) => messages[doubt])
    .join(" ");
}
