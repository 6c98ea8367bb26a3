export type CrashReporter = {
  /** Starts reporting uncaught errors. */
  start: () => void;
  /** Reports an error that the app caught. Pass no personal data in it. */
  recordError: (error: Error) => void;
};
