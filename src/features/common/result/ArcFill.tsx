export { SweepingArc as ArcFill } from "./SweepingArc";
