export interface CrashReporter {
  reportError: (error: unknown) => void;
}
