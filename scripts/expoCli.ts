import { execFileSync } from "node:child_process";

/** Runs the Expo CLI in offline mode without telemetry. Throws on a non-zero exit code. */
export function runExpoCli(args: string[], extraEnv: Record<string, string> = {}): void {
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    stdio: "inherit",
    // Unlike the --offline flag, EXPO_OFFLINE can be combined with --localhost.
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...extraEnv },
  });
}
