import { configure } from '@testing-library/react-native';
import 'expo-router/testing-library';
import NodeXMLHttpRequest from 'xhr2';

import './native-mocks';
import { clearUnsharedData } from '../clear-firestore';
import { WAIT_TIMEOUT_MS } from '../wait-until';

declare const nodeGlobals: object;

/** Firestore sends transactions over XMLHttpRequest, and xhr2 rejects the empty string as a body. */
class XMLHttpRequest extends NodeXMLHttpRequest {
  send(body?: string) {
    super.send(body || undefined);
  }
}

// jest-expo installs a fetch that has no native module behind it.
Object.assign(globalThis, nodeGlobals, { XMLHttpRequest });

configure({ asyncUtilTimeout: WAIT_TIMEOUT_MS });

// React's development build captures a stack for each element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;

// The preset wraps this in a mock that records every call, and React's scheduler calls it for each component.
performance.now = Date.now;

beforeEach(clearUnsharedData);

beforeEach(() => {
  // Live listeners update state at any time, so React's warning about updates outside act() is suppressed.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
