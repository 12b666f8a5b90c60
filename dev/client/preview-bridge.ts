/** How `npm run screenshots` controls the app. One page serves many launches, because loading it is slow. */
export interface PreviewBridge {
  /** Starts the app as on a new phone, signed in as `memberId` unless that is null. */
  launchApp(options: { memberId: string | null; route: string }): Promise<void>;
  /** Stops the app and erases what it stored. */
  closeApp(): Promise<void>;
  /** Pushes a route onto the app's stack. */
  navigate(route: string): void;
  /** Sets the `fontScale` that `useWindowDimensions` reports. */
  setFontScale(fontScale: number): void;
}

declare global {
  interface Window {
    /** Defined before the bundle loads. The bundle then defines `previewBridge` and starts no app. */
    isScreenshotRun?: boolean;
    previewBridge?: PreviewBridge;
    /** Set by a scenario, because a browser grants every photo permission without asking. */
    arePermissionsDenied?: boolean;
  }
}
