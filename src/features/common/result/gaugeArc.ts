import { TARGET_MG } from "../../../engine";

const RADIUS = 122;
const STROKE = 14;
const CENTER = RADIUS + STROKE / 2;

export const GAUGE_SIZE = { width: CENTER * 2, height: CENTER + STROKE / 2 };
export const ARC_LENGTH = Math.PI * RADIUS;

/** A half circle, drawn as one dash so that its offset decides how much shows. */
export const ARC = {
  d: `M ${CENTER - RADIUS} ${CENTER} A ${RADIUS} ${RADIUS} 0 0 1 ${CENTER + RADIUS} ${CENTER}`,
  fill: "none",
  strokeWidth: STROKE,
  strokeLinecap: "round",
  strokeDasharray: [ARC_LENGTH, ARC_LENGTH * 2],
} as const;

export const dashOffsetFor = (targetMg: number) =>
  ARC_LENGTH * (1 - Math.min(targetMg / TARGET_MG.max, 1));

export interface ArcFillProps {
  stroke: string;
  strokeDashoffset: number;
}
