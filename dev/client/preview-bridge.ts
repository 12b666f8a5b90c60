/** The object that `npm run screenshots` defines on `window` before the bundle loads. */
export interface PreviewBridge {
  /** The member to sign in before the app mounts, or null to start signed out. */
  memberId: string | null;
  /** What `useWindowDimensions` reports from the next resize on. */
  fontScale?: number;
  /** Pushes a route onto the app's stack. The bundle assigns it. */
  navigate?: (route: string) => void;
}

declare global {
  interface Window {
    previewBridge?: PreviewBridge;
    /** Set by a scenario, because a browser grants every photo permission without asking. */
    arePermissionsDenied?: boolean;
  }
}
