export type ServiceName = 'auth' | 'firestore' | 'functions';

export interface LoggedRequest {
  service: ServiceName;
  /**
   * The function's name, or the API method in camelCase: "commit", "batchGetDocuments", "listen",
   * "write", "signInWithCustomToken".
   */
  operation: string;
  /** The request body so far. For gRPC it is protobuf, in which only the strings are readable. */
  body: string;
}

/** An operation name, or a predicate. */
export type RequestMatcher = string | ((request: LoggedRequest) => boolean);

interface PendingDrop {
  matcher: RequestMatcher;
  onDropped(): void;
}

function isMatch(matcher: RequestMatcher, request: LoggedRequest): boolean {
  return typeof matcher === 'string' ? matcher === request.operation : matcher(request);
}

/** The state that a device's proxies share, and that outlives a restart of the app. */
export function createNetworkControls() {
  const requests: LoggedRequest[] = [];
  const pendingDrops: PendingDrop[] = [];
  const failureMatchers = new Set<RequestMatcher>();
  const connectivityListeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  let responseBarrier = Promise.resolve();

  return {
    requests,
    isOnline: () => isOnline,

    setOnline(nextIsOnline: boolean): void {
      isOnline = nextIsOnline;
      for (const listener of [...connectivityListeners]) listener(isOnline);
    },

    subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void {
      connectivityListeners.add(listener);
      listener(isOnline);
      return () => connectivityListeners.delete(listener);
    },

    holdResponses(): () => void {
      let releaseResponses: () => void;
      responseBarrier = new Promise((resolve) => {
        releaseResponses = resolve;
      });
      return () => releaseResponses();
    },

    waitForResponseBarrier: () => responseBarrier,

    failCalls(matcher: RequestMatcher): () => void {
      failureMatchers.add(matcher);
      return () => failureMatchers.delete(matcher);
    },

    isFailingCall: (request: LoggedRequest) =>
      [...failureMatchers].some((matcher) => isMatch(matcher, request)),

    dropNextResponse(matcher: RequestMatcher): Promise<void> {
      return new Promise((onDropped) => pendingDrops.push({ matcher, onDropped }));
    },

    /** Returns whether the response to `request` must be dropped, and consumes the matching drop. */
    consumeDrop(request: LoggedRequest): boolean {
      const dropIndex = pendingDrops.findIndex(({ matcher }) => isMatch(matcher, request));
      if (dropIndex === -1) return false;
      pendingDrops.splice(dropIndex, 1)[0]?.onDropped();
      return true;
    },
  };
}

export type NetworkControls = ReturnType<typeof createNetworkControls>;
