import { spawnSync } from "node:child_process";

/** Runs the Expo CLI in offline mode without telemetry. Exits this process if the CLI fails. */
export function runExpoCli(args: string[], extraEnv: Record<string, string> = {}): void {
  const { status } = spawnSync(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    stdio: "inherit",
    // Unlike the --offline flag, EXPO_OFFLINE can be combined with --localhost.
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...extraEnv },
  });
  if (status !== 0) process.exit(status ?? 1);
}
