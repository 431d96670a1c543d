const NOISE_SCALE = 1e9;

/** Drops binary floating-point noise, so that 944.9999999999999 is the 945 it stands for. */
export const settle = (value: number) => Math.round(value * NOISE_SCALE) / NOISE_SCALE;

/** To the nearest multiple of `step`, with halves going up as they would on paper. */
export const roundTo = (value: number, step = 1) => settle(Math.round(settle(value / step)) * step);

export const floorTo = (value: number, step: number) =>
  settle(Math.floor(settle(value / step)) * step);
