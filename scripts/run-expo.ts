import { execFileSync } from "node:child_process";

/** Runs the Expo CLI without telemetry, and throws if it fails. */
export function runExpo(cliArguments: string[], environment: Record<string, string> = {}): void {
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...cliArguments], {
    stdio: "inherit",
    env: { ...process.env, EXPO_NO_TELEMETRY: "1", ...environment },
  });
}
