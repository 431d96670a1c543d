export * from "./colors";
export * from "./metrics";
export { TEXT_SCALE } from "./textSize";
export * from "./typography";
