import path from "node:path";
import { runExpoCli } from "./expoCli";

const TREE_SHAKING_ENV = {
  EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: "1",
  EXPO_UNSTABLE_TREE_SHAKING: "1",
};

/** Bundles the entry point in `projectDirectory`. Requires no Apple or Android SDK. */
export function exportApp(
  projectDirectory: string,
  outputDirectory: string,
  flags: string[],
): void {
  runExpoCli(
    ["export", "--output-dir", path.resolve(outputDirectory), ...flags, projectDirectory],
    TREE_SHAKING_ENV,
  );
}
