import type { CrashReporter } from "@/services/crash-reporter/types";

export const consoleCrashReporter: CrashReporter = {
  // The development runtime already shows uncaught errors.
  start: () => undefined,
  recordError: (error) => console.error("Crash report:", error),
};
