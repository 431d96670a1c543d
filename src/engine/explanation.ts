import { roundTo } from "./rounding";

/** Factors are recorded to explain a result, never to compute one, so three decimals do. */
export const roundFactor = (factor: number) => roundTo(factor, 0.001);

/** The multipliers that changed something. */
export function effectiveFactors<Name extends string>(factors: Record<Name, number>) {
  const effective: Partial<Record<Name, number>> = {};
  for (const name in factors) {
    const factor = roundFactor(factors[name]);
    if (factor !== 1) effective[name] = factor;
  }
  return effective;
}

/** The codes whose condition holds, in the order given. */
export const codesThatApply = <Code extends string>(conditions: Record<Code, boolean>) =>
  (Object.keys(conditions) as Code[]).filter((code) => conditions[code]);
