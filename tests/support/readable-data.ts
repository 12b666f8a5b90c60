import { deleteApp, initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  query,
  setLogLevel,
  where,
} from 'firebase/firestore/lite';

import { getAnalyticsContract } from '@/domain/analytics/analytics';
import { getCalibrationContract } from '@/domain/calibration/calibration-contracts';
import { COLLECTIONS } from '@/domain/collections/collection-registry';
import type { Cycle } from '@/domain/cycles/cycle';
import { exportKindSchema } from '@/domain/cycles/cycle-export';
import { exportMemberDataContract } from '@/domain/privacy/member-export';
import {
  exportCycleContract,
  getCycleResultsContract,
  previewCloseContract,
} from '@/domain/results/results-contracts';
import { isPermissionDenied } from '@/lib/errors/firebase-error-code';

import { callFunction } from './call-function';
import { registerTeardown } from './teardown';
import { testBackendAddresses, testFirebaseOptions } from './test-backend';
import { createUniqueId } from './unique-values';

type Person = { id: string };

// The SDK logs every denied read, which these helpers provoke on purpose.
setLogLevel('silent');

/** The Lite SDK reads over plain requests, so hundreds of reads leave no listener in the emulator. */
function createFirestoreClientAs({ id }: Person) {
  const app = initializeApp(testFirebaseOptions, createUniqueId());
  registerTeardown('test', () => deleteApp(app));
  const firestore = getFirestore(app);
  const { host, ports } = testBackendAddresses;
  connectFirestoreEmulator(firestore, host, ports.firestore, { mockUserToken: { sub: id } });
  return firestore;
}

function catchDenial<Result>(read: Promise<Result>) {
  return read.catch((error) => (isPermissionDenied(error) ? ('denied' as const) : Promise.reject(error)));
}

export function readDocumentAs(reader: Person, path: string) {
  return catchDenial(getDoc(doc(createFirestoreClientAs(reader), path)).then((snapshot) => snapshot.data()));
}

/** Returns, by collection, the ids and fields that the rules give `reader` under any filter that concerns a review. */
export async function queryEveryCollection(reader: Person, cycle: Cycle, subject: Person, author: Person) {
  const firestore = createFirestoreClientAs(reader);
  const documentsByCollection: Record<string, unknown[]> = {};

  for (const { name, memberIdFields } of COLLECTIONS) {
    // The app has range filters on subjectId, so the index check would ask for an index in every collection.
    const subjectFilters =
      'subjectId' in memberIdFields ? [{ cycleId: cycle.id, subjectId: subject.id }] : [];
    const filterSets = [{}, ...subjectFilters, { reviewerId: author.id }, { recipientId: reader.id }];
    const snapshots = await Promise.all(
      filterSets.map((fields) => {
        const filters = Object.entries({ orgId: cycle.orgId, ...fields }).map(([field, value]) =>
          where(field, '==', value),
        );
        return catchDenial(getDocs(query(collection(firestore, name), ...filters)));
      }),
    );
    documentsByCollection[name] = snapshots.flatMap((snapshot) =>
      snapshot === 'denied' ? [] : snapshot.docs.map((document) => [document.id, document.data()]),
    );
  }
  return documentsByCollection;
}

/** Returns the response, or the refusal's message, of every callable that reports on `cycle`. */
export function callCycleReadCallables(reader: Person, { id: cycleId }: Cycle) {
  const calls = [
    callFunction(reader, exportMemberDataContract, null),
    callFunction(reader, getAnalyticsContract, { scope: 'team' }),
    callFunction(reader, getAnalyticsContract, { scope: 'organisation' }),
    ...[getCycleResultsContract, getCalibrationContract, previewCloseContract].map((contract) =>
      callFunction(reader, contract, { cycleId }),
    ),
    ...exportKindSchema.options.map((kind) =>
      callFunction(reader, exportCycleContract, { cycleId, kind, cursor: null }),
    ),
  ];
  return Promise.all(
    calls.map((call) =>
      call.catch((error) => (error.details?.reasonCode ? error.message : Promise.reject(error))),
    ),
  );
}
