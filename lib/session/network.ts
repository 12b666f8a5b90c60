import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';

/** Disabling the network while offline resets the SDK's backoff, so listeners resume at once on reconnect. */
export function setFirestoreNetworkEnabled(firestore: Firestore, isEnabled: boolean): Promise<void> {
  return isEnabled ? enableNetwork(firestore) : disableNetwork(firestore);
}
