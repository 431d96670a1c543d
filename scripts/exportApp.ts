import { execFileSync } from "node:child_process";
import path from "node:path";

/** Bundles the entry point in `folder`. It needs no network and no Apple or Android SDK. */
export function exportApp(folder: string, outputDir: string, options: string[]): void {
  const command = ["export", "--output-dir", path.resolve(outputDir), ...options, folder];
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...command], {
    stdio: "inherit",
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: "1",
      EXPO_UNSTABLE_TREE_SHAKING: "1",
    },
  });
}
